import { Stack, useRouter } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type FacilityKind, facilityKindSchema } from '@/lib/facilityKind';
import { ListRow, ScrollScreen, TextTabs } from '@/shared/components';
import { createThemedStyles } from '@/shared/theme';

import { GuideStepList } from '../components/GuideStepList';

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const [kind, setKind] = useState<FacilityKind>('onsen');
  const kindOptions = facilityKindSchema.options.map((value) => ({
    value,
    label: t(`common.kind.${value}`),
  }));

  return (
    <>
      <Stack.Screen options={{ title: t('guides.title') }} />
      <View style={styles.tabs}>
        <TextTabs options={kindOptions} value={kind} onChange={setKind} />
      </View>
      {/* The key resets the scroll offset when the guide changes. */}
      <ScrollScreen key={kind}>
        <ListRow
          title={t('guides.signs.title')}
          subtitle={t('guides.signs.subtitle')}
          icon={Signpost}
          onPress={() => router.navigate('/guides/signs')}
        />
        <ListRow
          title={t('guides.questions.title')}
          subtitle={t('guides.questions.subtitle')}
          icon={MessagesSquare}
          onPress={() => router.navigate('/guides/questions')}
        />
        <GuideStepList kind={kind} />
      </ScrollScreen>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.background,
  },
}));
