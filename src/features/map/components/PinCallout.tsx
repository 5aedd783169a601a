import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RecordCard, RecordListSheet, useRecordSummaries } from '@/features/records';
import { containsCoordinate, type GeoBounds } from '@/lib/geo';
import { AppText, Button, IconButton, QueryContent } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW, radii, spacing } from '@/shared/theme';

import { countRecords, type RecordPin } from '../services/listPins';

const MAX_INLINE_VISITS = 5;

interface PinCalloutProps {
  /** Encloses the pressed marker's pins, and so any visit that is added there later. */
  bounds: GeoBounds;
  pins: RecordPin[];
  onClose: () => void;
}

/** Lists the visits behind one marker, newest first. */
export function PinCallout({ bounds, pins, onClose }: PinCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const filter = { bounds };
  const { query } = useRecordSummaries(filter);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visitCount = countRecords(pins.filter((pin) => containsCoordinate(bounds, pin)));
  if (visitCount === 0) return null;

  return (
    <View testID="pin-callout" style={styles.callout}>
      <View style={styles.header}>
        <AppText variant="label" color="textSecondary" style={styles.count}>
          {t('common.visitCount', { count: visitCount })}
        </AppText>
        {visitCount > MAX_INLINE_VISITS && (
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
          visitCount={visitCount}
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
