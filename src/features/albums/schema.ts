import { z } from 'zod';

import { photoThemeSchema } from '@/features/photos';
import { idSchema } from '@/shared/utils/schemas';

export const albumIdSchema = z.enum([...photoThemeSchema.options, 'favourites']);

/** The photos that the viewer pages through: an album's, or one record's. */
export const photoCollectionSchema = z.union([
  z.object({ albumId: albumIdSchema }),
  z.object({ recordId: idSchema }),
]);
