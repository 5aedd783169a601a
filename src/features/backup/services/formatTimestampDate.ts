import { formatDate, type Language } from '@/shared/i18n';
import { toCalendarDate } from '@/shared/utils/calendarDate';

/** Formats the date on which `timestamp` falls in the device's time zone. */
export function formatTimestampDate(timestamp: string, language: Language): string {
  return formatDate(toCalendarDate(new Date(timestamp)), language);
}
