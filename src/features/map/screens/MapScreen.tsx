import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJournalTotals } from '@/features/records';
import { PREFECTURE_COUNT } from '@/lib/geo';
import { AppText, QueryContent, TabScreen, TextTabs } from '@/shared/components';

import { PinsView } from '../components/PinsView';
import { PrefecturesView } from '../components/PrefecturesView';

const MODES = ['prefectures', 'pins'] as const;

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const totalsQuery = useJournalTotals();
  const [mode, setMode] = useState<(typeof MODES)[number]>('prefectures');
  const visitedCount = totalsQuery.data?.prefectureCount;

  return (
    <TabScreen
      title={t('tabs.map')}
      accessory={
        visitedCount !== undefined && (
          <AppText
            variant="numeral"
            aria-label={t('map.progress', { visitedCount, total: PREFECTURE_COUNT })}
          >
            {visitedCount} / {PREFECTURE_COUNT}
          </AppText>
        )
      }
    >
      <TextTabs
        options={MODES.map((value) => ({ value, label: t(`map.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'pins' ? (
        <PinsView />
      ) : (
        <QueryContent query={totalsQuery}>
          {(totals) => <PrefecturesView visitCounts={totals.prefectureVisitCounts} />}
        </QueryContent>
      )}
    </TabScreen>
  );
}
