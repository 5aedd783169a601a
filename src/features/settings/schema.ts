import { z } from 'zod';

import { languageSchema } from '@/shared/i18n';
import { timestampSchema } from '@/shared/utils/schemas';

export const settingsSchema = z.object({
  /** Null follows the device. */
  language: languageSchema.nullable(),
  /** When a backup was last exported; the share sheet does not report whether it was kept. */
  lastBackupAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
