import { z } from 'zod';

import type { AppDependencies } from '@/lib/dependencies';
import { createHttpPlaceSearch } from '@/lib/placeSearch/createHttpPlaceSearch';

import { createFakePlaceSearch, fakeSearchModeSchema } from './createFakePlaceSearch';
import { type LoadPicture, seedJournal } from './journal/seedJournal';

export const devOptionsSchema = z.object({
  seed: z.union([z.literal('sample'), z.coerce.number().int().min(0).max(100_000)]).optional(),
  search: fakeSearchModeSchema.default('ok'),
  location: z.literal('denied').optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Hands in the place search, and seeds an empty journal as soon as its database is open. */
export function applyDevOptions(
  dependencies: Omit<AppDependencies, 'placeSearch'>,
  { seed, search }: DevOptions,
  loadPicture: LoadPicture,
): AppDependencies {
  const searchUrl = process.env.EXPO_PUBLIC_PLACE_SEARCH_URL;
  return {
    ...dependencies,
    placeSearch: searchUrl ? createHttpPlaceSearch(searchUrl) : createFakePlaceSearch(search),
    database: {
      ...dependencies.database,
      open: async (canCreate) => {
        await dependencies.database.open(canCreate);
        if (seed !== undefined) await seedJournal(dependencies, seed, loadPicture);
      },
    },
  };
}
