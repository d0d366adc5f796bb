import type { CalendarDate } from '@/types/records';

import { addDaysToDate, addMonthsToDate, toLocalInstant } from './calendarDate';

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

const DAYS_PER_WEEK = 7;

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getDateInMonth(month: CalendarMonth, day: number): CalendarDate {
  return `${month}-${String(day).padStart(2, '0')}`;
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return toCalendarMonth(addMonthsToDate(getDateInMonth(month, 1), monthCount));
}

export function countMonthDays(month: CalendarMonth): number {
  return getDayOfMonth(addDaysToDate(getDateInMonth(shiftMonth(month, 1), 1), -1));
}

/** Returns the weeks of `month` from Sunday, with null for the days of other months. */
export function buildMonthGrid(month: CalendarMonth): (CalendarDate | null)[][] {
  const firstWeekday = toLocalInstant(getDateInMonth(month, 1)).getDay();
  const dayCount = countMonthDays(month);
  const weekCount = Math.ceil((firstWeekday + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, weekday) => {
      const day = weekIndex * DAYS_PER_WEEK + weekday - firstWeekday + 1;
      return day >= 1 && day <= dayCount ? getDateInMonth(month, day) : null;
    }),
  );
}
