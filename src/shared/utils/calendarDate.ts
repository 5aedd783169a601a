/** Returns the local Gregorian date as YYYY-MM-DD; toISOString() would shift it by the UTC offset. */
export function toCalendarDate(instant: Date): string {
  const year = String(instant.getFullYear()).padStart(4, '0');
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon of a YYYY-MM-DD date; midnight does not exist on some DST transitions. */
export function toLocalNoon(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}
