import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/types/records';

export const DAY_MS = 86_400_000;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the instant at which the device's clock shows `date` and `time` (`HH:mm`). */
export function toLocalInstant(date: CalendarDate, time: string = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

// Date.parse reads `YYYY-MM-DD` as UTC, where every day has 24 hours.
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDaysToDate(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month: 31 August plus 6 months is 28 February. */
export function addMonthsToDate(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(date), monthCount));
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) && !isNaN(Date.parse(text)) && addDaysToDate(text, 0) === text
  );
}

/** Ascending comparator for calendar dates or timestamps. */
export function compareDates(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}
