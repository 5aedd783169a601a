import type { Language } from './languages';
import { toCalendarDate } from '../utils/calendarDate';

const DATE_STYLES = {
  full: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'short' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// On Hermes, constructing an Intl formatter is a native call that costs far more than using one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<Language, Intl.NumberFormat>();

/** Formats a YYYY-MM-DD date. The result does not depend on the device's time zone or calendar. */
export function formatDate(
  calendarDate: string,
  language: Language,
  style: keyof typeof DATE_STYLES = 'date',
): string {
  const cacheKey = `${language} ${style}`;
  const dateFormat =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(new Date(`${calendarDate}T12:00:00Z`));
}

/** Formats the date on which `timestamp` falls in the device's time zone. */
export function formatTimestampDate(timestamp: string, language: Language): string {
  return formatDate(toCalendarDate(new Date(timestamp)), language);
}

export function formatNumber(value: number, language: Language): string {
  const numberFormat = numberFormats.get(language) ?? new Intl.NumberFormat(language);
  numberFormats.set(language, numberFormat);
  return numberFormat.format(value);
}
