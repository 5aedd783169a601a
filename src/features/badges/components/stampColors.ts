import { useIsDark } from '@/shared/theme';

import type { BadgeId } from '../types';

/** Each colour has a contrast of at least 4.5:1 on its scheme's `background` and `surface`. */
const STAMP_COLORS: Record<BadgeId, { light: string; dark: string }> = {
  first_record: { light: '#B8421C', dark: '#F5A07A' },
  records_10: { light: '#14746F', dark: '#74CFC4' },
  records_50: { light: '#B0335F', dark: '#F29BB8' },
  prefectures_5: { light: '#3F7330', dark: '#A2CF88' },
  prefectures_10: { light: '#BC2F2F', dark: '#F7958E' },
  prefectures_20: { light: '#4B50A8', dark: '#AEB2F5' },
  prefectures_47: { light: '#8C630A', dark: '#E8C468' },
  first_chart: { light: '#84449C', dark: '#D5A6E8' },
  bathhouses_10: { light: '#1F66A3', dark: '#86BFF0' },
};

export function useStampColor(badgeId: BadgeId): string {
  const { light, dark } = STAMP_COLORS[badgeId];
  return useIsDark() ? dark : light;
}
