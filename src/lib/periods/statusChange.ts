import { getLaterDate } from '@/lib/dates';
import type { CalendarDate, Period, Status } from '@/types/records';

export function getCurrentPeriod(periods: Period[]): Period {
  return periods[periods.length - 1];
}

export function getCurrentStatus(periods: Period[]): Status {
  return getCurrentPeriod(periods).status;
}

export function isEndedStatus(status: Status): boolean {
  return status === 'stopped' || status === 'used_up';
}

/** `useStartDate` back-fills the use that came before a stopped or used-up status. */
export function createInitialPeriods(
  status: Status,
  startDate: CalendarDate,
  useStartDate: CalendarDate | null,
): Period[] {
  const currentPeriod: Period = { status, startDate, endDate: null };
  if (useStartDate === null || !isEndedStatus(status)) return [currentPeriod];
  return [{ status: 'in_use', startDate: useStartDate, endDate: startDate }, currentPeriod];
}

/** Returns the history after a change to `status`, or `periods` itself if nothing changes. */
export function applyStatusChange(
  periods: Period[],
  status: Status,
  today: CalendarDate,
): Period[] {
  const currentPeriod = getCurrentPeriod(periods);
  if (currentPeriod.status === status) return periods;

  // After westward travel, `today` can be earlier than the start of the current period.
  const changeDate = getLaterDate(today, currentPeriod.startDate);
  const closedPeriods = periods.slice(0, -1);
  const isTransient = currentPeriod.startDate === changeDate && currentPeriod.status !== 'in_use';
  if (!isTransient) closedPeriods.push({ ...currentPeriod, endDate: changeDate });

  const previousPeriod = closedPeriods.at(-1);
  if (previousPeriod?.status === status && previousPeriod.endDate === changeDate) {
    return [...closedPeriods.slice(0, -1), { ...previousPeriod, endDate: null }];
  }
  return [...closedPeriods, { status, startDate: changeDate, endDate: null }];
}
