import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RecordCard, RecordListSheet, useRecordSummaries } from '@/features/records';
import { AppText, Button, IconButton, QueryContent } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '@/shared/theme';

import type { RecordPin } from '../services/listPins';

const MAX_INLINE_VISITS = 5;

interface PinCalloutProps {
  pins: RecordPin[];
  onClose: () => void;
}

/** Lists the visits behind one marker, newest first. */
export function PinCallout({ pins, onClose }: PinCalloutProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const filter = { recordIds: pins.map((pin) => pin.id) };
  const { query } = useRecordSummaries(filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View testID="pin-callout" style={styles.callout}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" style={styles.count}>
          {t('common.visitCount', { count: pins.length })}
        </AppText>
        {pins.length > MAX_INLINE_VISITS && (
          <Button
            variant="text"
            label={t('detail.allVisits')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.visits}>
        <QueryContent query={query}>
          {(records) =>
            records
              .slice(0, MAX_INLINE_VISITS)
              .map((record) => (
                <RecordCard
                  key={record.id}
                  record={record}
                  onPress={(id) => router.navigate({ pathname: '/records/[id]', params: { id } })}
                />
              ))
          }
        </QueryContent>
      </ScrollView>
      {isSheetOpen && (
        <RecordListSheet
          title={t('detail.allVisits')}
          visitCount={pins.length}
          filter={filter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    maxHeight: '55%',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  count: { flex: 1 },
  visits: { marginTop: -spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
