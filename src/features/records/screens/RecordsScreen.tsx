import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, TabScreen } from '@/shared/components';

import { EmptyJournal } from '../components/EmptyJournal';
import { DraftNotice } from '../components/list/DraftNotice';
import { FilteredRecords } from '../components/list/FilteredRecords';
import { TotalsLink } from '../components/list/TotalsLink';
import { useJournalTotals } from '../hooks/recordQueryHooks';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const totalsQuery = useJournalTotals();
  const totals = totalsQuery.data;
  return (
    <TabScreen
      title={t('tabs.records')}
      accessory={totals && totals.recordCount > 0 && <TotalsLink totals={totals} />}
    >
      <DraftNotice />
      <QueryContent query={totalsQuery}>
        {({ recordCount }) => (recordCount === 0 ? <EmptyJournal /> : <FilteredRecords />)}
      </QueryContent>
    </TabScreen>
  );
}
