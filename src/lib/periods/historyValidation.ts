import type { CalendarDate, Period } from '@/types/records';

export type PeriodDateField = 'startDate' | 'endDate';

export interface HistoryError {
  index: number;
  field: PeriodDateField;
  code: 'overlap' | 'endBeforeStart' | 'futureDate';
}

/** Neighbouring periods may share a boundary day, and gaps are legal. */
export function findOrderErrors(periods: Period[]): HistoryError[] {
  const errors: HistoryError[] = [];
  periods.forEach(({ startDate, endDate }, index) => {
    const previousEndDate = periods[index - 1]?.endDate;
    if (previousEndDate && startDate < previousEndDate) {
      errors.push({ index, field: 'startDate', code: 'overlap' });
    }
    if (endDate !== null && endDate < startDate) {
      errors.push({ index, field: 'endDate', code: 'endBeforeStart' });
    }
  });
  return errors;
}

/** A date that `savedPeriods` already holds is exempt: travel can put it after `today`. */
export function findFutureDateErrors(
  periods: Period[],
  savedPeriods: Period[],
  today: CalendarDate,
): HistoryError[] {
  const savedDates = new Set(savedPeriods.flatMap((period) => [period.startDate, period.endDate]));
  const errors: HistoryError[] = [];
  periods.forEach((period, index) => {
    for (const field of ['startDate', 'endDate'] as const) {
      const date = period[field];
      if (date !== null && date > today && !savedDates.has(date)) {
        errors.push({ index, field, code: 'futureDate' });
      }
    }
  });
  return errors;
}

/** True when `periods` is not empty, is in order, and exactly its last item is open. */
export function isValidHistory(periods: Period[]): boolean {
  const firstOpenIndex = periods.findIndex((period) => period.endDate === null);
  return (
    periods.length > 0 &&
    firstOpenIndex === periods.length - 1 &&
    findOrderErrors(periods).length === 0
  );
}
