import { formatNumber, type Language } from '@/shared/i18n';

export function formatDistance(distanceM: number, language: Language): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  return `${formatNumber(Math.round(distanceM / 100) / 10, language)} km`;
}
