import { z } from 'zod';

import { idSchema, timestampSchema } from '@/shared/utils/schemas';

export const MAX_PHOTOS_PER_RECORD = 20;

export const photoThemeSchema = z.enum(['food', 'scenery', 'facility']);

export const photoSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  /** An allowlist, because the name is joined to a directory. */
  fileName: z.string().regex(/^[\w-]{1,100}\.jpg$/),
  theme: photoThemeSchema,
  favourite: z.boolean(),
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema.nullable(),
  order: z
    .int()
    .min(0)
    .max(MAX_PHOTOS_PER_RECORD - 1),
});

/** A photo in the editor, where its order is its index in the list. */
export const draftPhotoSchema = photoSchema.omit({ recordId: true, order: true });
