import { countDaysBetween } from '@/lib/dates';
import type { CalendarDate } from '@/types/records';

export type DueStatus =
  { kind: 'upcoming' } | { kind: 'dueToday' } | { kind: 'overdue'; dayCount: number };

export function getDueStatus(reminderDate: CalendarDate, today: CalendarDate): DueStatus {
  if (reminderDate > today) return { kind: 'upcoming' };
  if (reminderDate === today) return { kind: 'dueToday' };
  return { kind: 'overdue', dayCount: countDaysBetween(reminderDate, today) };
}
