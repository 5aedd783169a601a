import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder, BackupRows } from '@/features/backup';
import { ListRow, ScrollScreen, SectionLabel, TabScreen } from '@/shared/components';
import { NATIVE_LANGUAGE_NAMES, useLanguage } from '@/shared/i18n';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();

  return (
    <TabScreen title={t('tabs.more')}>
      <ScrollScreen>
        <BackupReminder />
        <SectionLabel title={t('more.sections.journal')} />
        <ListRow
          icon={Stamp}
          title={t('badges.title')}
          onPress={() => router.navigate('/badges')}
        />
        <ListRow
          icon={ChartColumn}
          title={t('statistics.title')}
          onPress={() => router.navigate('/statistics')}
        />
        <SectionLabel title={t('more.sections.learn')} />
        <ListRow
          icon={BookOpen}
          title={t('guides.title')}
          onPress={() => router.navigate('/guides')}
        />
        <SectionLabel title={t('more.sections.data')} />
        <BackupRows />
        <SectionLabel title={t('more.sections.app')} />
        <ListRow
          icon={Globe}
          title={t('settings.language')}
          detail={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => router.navigate('/language')}
        />
        <ListRow icon={Info} title={t('about.title')} onPress={() => router.navigate('/about')} />
      </ScrollScreen>
    </TabScreen>
  );
}
