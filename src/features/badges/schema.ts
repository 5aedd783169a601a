import { z } from 'zod';

import { timestampSchema } from '@/shared/utils/schemas';

const badgeIdSchema = z.enum([
  'first_record',
  'records_10',
  'records_50',
  'prefectures_5',
  'prefectures_10',
  'prefectures_20',
  'prefectures_47',
  'first_chart',
  'bathhouses_10',
]);

export const badgeAwardSchema = z.object({ badgeId: badgeIdSchema, earnedAt: timestampSchema });
