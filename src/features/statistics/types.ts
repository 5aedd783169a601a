import type { JournalTotals } from '@/features/records';

export interface FacilitySummary {
  /** The name and the link are those of the period's latest visit. */
  latestRecordId: string;
  name: string;
  prefectureCode: number | null;
  visitCount: number;
  averageRating: number | null;
}

export interface Statistics extends JournalTotals {
  /** Null for all time. */
  year: number | null;
  facilityCount: number;
  /** Null when no visit has a price; free visits sum to 0. */
  spendingYen: number | null;
  /** Twelve counts, January first. For all time, each sums that month of every year. */
  monthlyVisitCounts: number[];
  mostVisited: FacilitySummary[];
  bestRated: FacilitySummary[];
}
