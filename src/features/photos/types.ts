import type { z } from 'zod';

import type { draftPhotoSchema, photoSchema, photoThemeSchema } from './schema';

export type Photo = z.infer<typeof photoSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type PhotoTheme = z.infer<typeof photoThemeSchema>;
