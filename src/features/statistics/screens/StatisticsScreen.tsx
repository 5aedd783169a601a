import { keepPreviousData } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournal } from '@/features/records';
import { useJournalQuery } from '@/lib/journalQueries';
import { Chip, ChipRow, QueryContent } from '@/shared/components';

import { ShareBar } from '../components/ShareBar';
import { StatisticsReport } from '../components/StatisticsReport';
import { getPeriodLabel } from '../services/getPeriodLabel';
import { getStatistics, listVisitYears } from '../services/statisticsQueries';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const yearsQuery = useJournalQuery(['visitYears'], listVisitYears);
  return (
    <>
      <Stack.Screen options={{ title: t('statistics.title') }} />
      <QueryContent query={yearsQuery}>
        {(years) => (years.length > 0 ? <PeriodStatistics years={years} /> : <EmptyJournal />)}
      </QueryContent>
    </>
  );
}

function PeriodStatistics({ years }: { years: number[] }): ReactElement {
  const { t } = useTranslation();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  // The chosen year disappears when its last visit is deleted.
  const year = years.find((candidate) => candidate === chosenYear) ?? null;
  const statisticsQuery = useJournalQuery(
    ['statistics', year],
    (executor) => getStatistics(executor, year),
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <ChipRow>
        {[null, ...years].map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getPeriodLabel(option, t)}
            isSelected={option === year}
            onPress={() => setChosenYear(option)}
          />
        ))}
      </ChipRow>
      <QueryContent query={statisticsQuery}>
        {(statistics) => (
          <>
            <StatisticsReport statistics={statistics} />
            <ShareBar statistics={statistics} />
          </>
        )}
      </QueryContent>
    </>
  );
}
