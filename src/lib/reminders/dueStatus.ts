import { countDaysBetween } from '@/lib/dates';
import type { CalendarDate } from '@/types/records';

export type ReminderDueState =
  { kind: 'upcoming' } | { kind: 'dueToday' } | { kind: 'overdue'; dayCount: number };

export function getReminderState(
  reminderDate: CalendarDate,
  today: CalendarDate,
): ReminderDueState {
  if (reminderDate > today) return { kind: 'upcoming' };
  if (reminderDate === today) return { kind: 'dueToday' };
  return { kind: 'overdue', dayCount: countDaysBetween(reminderDate, today) };
}
