import { addDaysToDate, getLaterDate } from '@/lib/dates';
import type { CalendarDate, Period, Status } from '@/types/records';

import type { PeriodDateField } from './historyValidation';
import { getCurrentPeriod } from './statusChange';

const DEFAULT_EARLIER_PERIOD_DAYS = 7;

export function updatePeriod(periods: Period[], index: number, changes: Partial<Period>): Period[] {
  return periods.map((period, periodIndex) =>
    periodIndex === index ? { ...period, ...changes } : period,
  );
}

/** True when the period at `index` ends on the day that the next one starts. */
export function hasSharedBoundary(periods: Period[], index: number): boolean {
  return index >= 0 && periods[index].endDate === periods[index + 1]?.startDate;
}

/** Returns the index of the period that ends at the boundary to which `field` belongs. */
function getBoundaryIndex(index: number, field: PeriodDateField): number {
  return field === 'endDate' ? index : index - 1;
}

/** Sets one date. If a neighbouring period shares that boundary, its date moves too. */
export function movePeriodDate(
  periods: Period[],
  index: number,
  field: PeriodDateField,
  date: CalendarDate,
): Period[] {
  const boundaryIndex = getBoundaryIndex(index, field);
  if (!hasSharedBoundary(periods, boundaryIndex)) {
    return updatePeriod(periods, index, { [field]: date });
  }
  const endMoved = updatePeriod(periods, boundaryIndex, { endDate: date });
  return updatePeriod(endMoved, boundaryIndex + 1, { startDate: date });
}

function suggestNeighbourStatus(status: Status): Status {
  return status === 'in_use' ? 'stopped' : 'in_use';
}

export function prependPeriod(periods: Period[]): Period[] {
  const { status, startDate } = periods[0];
  const earlierPeriod: Period = {
    status: suggestNeighbourStatus(status),
    startDate: addDaysToDate(startDate, -DEFAULT_EARLIER_PERIOD_DAYS),
    endDate: startDate,
  };
  return [earlierPeriod, ...periods];
}

export function appendPeriod(periods: Period[], today: CalendarDate): Period[] {
  const currentPeriod = getCurrentPeriod(periods);
  const startDate = getLaterDate(today, currentPeriod.startDate);
  return [
    ...updatePeriod(periods, periods.length - 1, { endDate: startDate }),
    { status: suggestNeighbourStatus(currentPeriod.status), startDate, endDate: null },
  ];
}

/** Removing the current period reopens the one before it. */
export function removePeriod(periods: Period[], index: number): Period[] {
  const remainingPeriods = periods.filter((_, periodIndex) => periodIndex !== index);
  return updatePeriod(remainingPeriods, remainingPeriods.length - 1, { endDate: null });
}

/** Turns the shared boundary after `index` into two consecutive days that move independently. */
export function separateBoundary(periods: Period[], index: number): Period[] {
  const boundaryDate = periods[index + 1].startDate;
  return periods[index].startDate < boundaryDate
    ? updatePeriod(periods, index, { endDate: addDaysToDate(boundaryDate, -1) })
    : updatePeriod(periods, index + 1, { startDate: addDaysToDate(boundaryDate, 1) });
}
