import {
  compareDates,
  countMonthDays,
  getDateInMonth,
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  type CalendarMonth,
} from '@/lib/dates';
import { clampEndDate, countUseDaysInRange } from '@/lib/periods';
import { isReaction } from '@/lib/reviews';
import type { CalendarDate, Period, ProductRecord, Review } from '@/types/records';

/** A stop made today covers no whole day yet, so it is drawn this long to be visible. */
export const MIN_OPEN_STOP_DAYS = 1.5;

export interface TimelineSegment {
  status: 'in_use' | 'stopped';
  /** The period's dates, clipped to the month and to today. */
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** The drawn edges, in days from the start of the month. */
  startOffset: number;
  endOffset: number;
}

export interface TimelineMarker {
  day: number;
  isReaction: boolean;
}

export interface TimelineRow {
  record: ProductRecord;
  segments: TimelineSegment[];
  markers: TimelineMarker[];
  useDayCount: number;
}

function buildSegments(
  periods: Period[],
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): TimelineSegment[] {
  const segments: TimelineSegment[] = [];
  periods.forEach((period, index) => {
    const { status } = period;
    const startDate = getLaterDate(period.startDate, firstDate);
    const endDate = clampEndDate(period, lastDate);
    if ((status !== 'in_use' && status !== 'stopped') || startDate > endDate) return;

    let startOffset = getDayOfMonth(startDate) - 1;
    let endOffset = getDayOfMonth(endDate);
    if (status === 'stopped') {
      // A boundary day shared with an `in_use` period counts as used.
      const previous: Period | undefined = periods[index - 1];
      const next: Period | undefined = periods[index + 1];
      if (previous?.status === 'in_use' && previous.endDate === startDate) startOffset += 1;
      if (next?.status === 'in_use' && next.startDate === endDate) endOffset -= 1;
      if (!next && endOffset === startOffset) endOffset += MIN_OPEN_STOP_DAYS;
    }
    if (endOffset > startOffset)
      segments.push({ status, startDate, endDate, startOffset, endOffset });
  });
  return segments;
}

/** Returns one marker per reviewed day. A reaction outranks other reviews of that day. */
function buildMarkers(reviews: Review[], month: CalendarMonth): TimelineMarker[] {
  const markers: TimelineMarker[] = [];
  for (const review of reviews) {
    if (!review.date.startsWith(month)) continue;
    const day = getDayOfMonth(review.date);
    const marker = markers.find((candidate) => candidate.day === day);
    if (marker) marker.isReaction ||= isReaction(review);
    else markers.push({ day, isReaction: isReaction(review) });
  }
  return markers;
}

/** Returns a row for each product used, stopped or reviewed in `month`, the most used first. */
export function buildTimeline(
  records: ProductRecord[],
  month: CalendarMonth,
  today: CalendarDate,
): TimelineRow[] {
  const firstDate = getDateInMonth(month, 1);
  const lastDate = getEarlierDate(getDateInMonth(month, countMonthDays(month)), today);
  const rows: TimelineRow[] = [];
  for (const record of records) {
    const segments = buildSegments(record.periods, firstDate, lastDate);
    const markers = buildMarkers(record.reviews, month);
    if (segments.length === 0 && markers.length === 0) continue;
    const useDayCount = countUseDaysInRange(record.periods, firstDate, lastDate);
    rows.push({ record, segments, markers, useDayCount });
  }
  return rows.sort(
    (first, second) =>
      second.useDayCount - first.useDayCount ||
      compareDates(second.record.product.createdAt, first.record.product.createdAt),
  );
}
