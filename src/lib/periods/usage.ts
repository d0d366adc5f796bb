import { countDaysBetween, getEarlierDate, getLaterDate } from '@/lib/dates';
import type { CalendarDate, Period } from '@/types/records';

import { getCurrentPeriod } from './statusChange';

/** Returns the last day that `period` covers, no later than `lastDate`. */
export function clampEndDate(period: Period, lastDate: CalendarDate): CalendarDate {
  return getEarlierDate(period.endDate ?? lastDate, lastDate);
}

/** Counts the distinct days from `firstDate` to `lastDate` that an `in_use` period covers. */
export function countUseDaysInRange(
  periods: Period[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): number {
  let dayCount = 0;
  let lastCountedDate: CalendarDate | null = null;
  for (const period of periods) {
    const startDate = getLaterDate(period.startDate, firstDate);
    const endDate = clampEndDate(period, lastDate);
    if (period.status !== 'in_use' || startDate > endDate) continue;
    dayCount += countDaysBetween(startDate, endDate) + (startDate === lastCountedDate ? 0 : 1);
    lastCountedDate = endDate;
  }
  return dayCount;
}

export function countUseDays(periods: Period[], today: CalendarDate): number {
  return countUseDaysInRange(periods, periods[0].startDate, today);
}

export function findFirstUseDate(periods: Period[]): CalendarDate | null {
  return periods.find((period) => period.status === 'in_use')?.startDate ?? null;
}

/** Returns null for a product that is in use or never was. */
export function findLastUseDate(periods: Period[]): CalendarDate | null {
  return periods.findLast((period) => period.status === 'in_use')?.endDate ?? null;
}

/** Counts the days from first use to being used up, or to today. Null if never in use. */
export function countSpanDays(periods: Period[], today: CalendarDate): number | null {
  const firstUseDate = findFirstUseDate(periods);
  if (firstUseDate === null) return null;
  const { status, startDate } = getCurrentPeriod(periods);
  const endDate = status === 'used_up' ? getEarlierDate(startDate, today) : today;
  return Math.max(0, countDaysBetween(firstUseDate, endDate) + 1);
}

/** Returns the first day of use of the current container: a used-up one does not count. */
export function findOpeningDate(periods: Period[]): CalendarDate | null {
  const usedUpIndex = periods.findLastIndex((period) => period.status === 'used_up');
  return findFirstUseDate(periods.slice(usedUpIndex + 1));
}
