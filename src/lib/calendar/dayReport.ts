import { addDaysToDate, countDaysBetween } from '@/lib/dates';
import { clampEndDate } from '@/lib/periods';
import type { CalendarDate, Period, Product, ProductRecord, Review } from '@/types/records';

export const LOOKBACK_DAYS = 14;

interface UseEvent {
  kind: 'started' | 'stopped' | 'usedUp';
  date: CalendarDate;
}

export interface UseChange {
  product: Product;
  kind: UseEvent['kind'];
  /** Days from the change to the selected day; 0 on the day itself. */
  elapsedDayCount: number;
}

export interface DayReport {
  reviews: { product: Product; review: Review }[];
  productsInUse: Product[];
  /** Starts and stops on the day and in the `LOOKBACK_DAYS` before it, the nearest first. */
  changes: UseChange[];
}

/** True when both periods are `in_use` with no unused day between them. */
function isContinuousUse(earlier: Period | undefined, later: Period | undefined): boolean {
  if (earlier?.status !== 'in_use' || later?.status !== 'in_use') return false;
  return earlier.endDate !== null && countDaysBetween(earlier.endDate, later.startDate) <= 1;
}

function listUseEvents(periods: Period[]): UseEvent[] {
  const events: UseEvent[] = [];
  periods.forEach((period, index) => {
    const previous: Period | undefined = periods[index - 1];
    const next: Period | undefined = periods[index + 1];
    if (period.status === 'in_use') {
      if (!isContinuousUse(previous, period))
        events.push({ kind: 'started', date: period.startDate });
      if (period.endDate !== null && !isContinuousUse(period, next)) {
        events.push({
          kind: next?.status === 'used_up' ? 'usedUp' : 'stopped',
          date: period.endDate,
        });
      }
    } else if (!previous && period.status !== 'wanted') {
      // The product was added after its use, without the date on which that use began.
      events.push({
        kind: period.status === 'used_up' ? 'usedUp' : 'stopped',
        date: period.startDate,
      });
    }
  });
  return events;
}

export function buildDayReport(
  records: ProductRecord[],
  date: CalendarDate,
  today: CalendarDate,
): DayReport {
  const firstDate = addDaysToDate(date, -LOOKBACK_DAYS);
  const report: DayReport = { reviews: [], productsInUse: [], changes: [] };
  for (const { product, periods, reviews } of records) {
    for (const review of reviews) {
      if (review.date === date) report.reviews.push({ product, review });
    }
    const isInUse = periods.some(
      (period) =>
        period.status === 'in_use' &&
        period.startDate <= date &&
        date <= clampEndDate(period, today),
    );
    if (isInUse) report.productsInUse.push(product);
    for (const event of listUseEvents(periods)) {
      if (event.date < firstDate || event.date > date) continue;
      report.changes.push({
        product,
        kind: event.kind,
        elapsedDayCount: countDaysBetween(event.date, date),
      });
    }
  }
  report.changes.sort((first, second) => first.elapsedDayCount - second.elapsedDayCount);
  return report;
}
