import type { EntryFields } from './buildEntry';
import type { PictureName } from './pictures';

export interface SeedVisit extends Omit<EntryFields, 'photos' | 'visitedAt'> {
  daysAgo: number;
  pictures?: PictureName[];
}
