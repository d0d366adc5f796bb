import { addDaysToDate, compareDates, toCalendarDate, toLocalInstant } from '@/lib/dates';
import type { CalendarDate, Product, ProductRecord, Timestamp } from '@/types/records';

/** iOS keeps 64 scheduled notifications per app and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

export interface ReminderContent {
  title: string;
  body: string;
}

export interface Reminder extends ReminderContent {
  productId: string;
  triggerAt: Timestamp;
}

interface ScheduleInput {
  records: ProductRecord[];
  scheduledReminders: Reminder[];
  /** Local time of day as `HH:mm`. */
  reminderTime: string;
  now: Date;
  formatContent(productName: string): ReminderContent;
}

/** A changed reminder is in both lists, so cancellations must be applied first. */
interface SchedulePlan {
  productIdsToCancel: string[];
  remindersToSchedule: Reminder[];
}

type ProductWithReminder = Product & { reminderDate: CalendarDate };

export function listProductsWithReminder(records: ProductRecord[]): ProductWithReminder[] {
  return records
    .map((record) => record.product)
    .filter((product): product is ProductWithReminder => product.reminderDate !== null);
}

/** The id breaks ties, so the selection does not depend on the order of the records. */
function compareByReminderDate(first: ProductWithReminder, second: ProductWithReminder): number {
  return compareDates(first.reminderDate, second.reminderDate) || (first.id < second.id ? -1 : 1);
}

function getFirstSchedulableDate(reminderTime: string, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return toLocalInstant(today, reminderTime) > now ? today : addDaysToDate(today, 1);
}

function serialiseReminder({ productId, triggerAt, title, body }: Reminder): string {
  return JSON.stringify([productId, triggerAt, title, body]);
}

function subtractReminders(reminders: Reminder[], excludedReminders: Reminder[]): Reminder[] {
  const excludedKeys = new Set(excludedReminders.map(serialiseReminder));
  return reminders.filter((reminder) => !excludedKeys.has(serialiseReminder(reminder)));
}

/** Returns the changes that turn `scheduledReminders` into the nearest reminders of `records`. */
export function planSchedule(input: ScheduleInput): SchedulePlan {
  const { records, scheduledReminders, reminderTime, now, formatContent } = input;

  function buildReminder({ id, name, reminderDate }: ProductWithReminder): Reminder {
    const triggerAt = toLocalInstant(reminderDate, reminderTime).toISOString();
    return { productId: id, triggerAt, ...formatContent(name) };
  }

  const products = listProductsWithReminder(records);
  const firstDate = getFirstSchedulableDate(reminderTime, now);
  const upcomingReminders = products
    .filter(({ reminderDate }) => reminderDate >= firstDate)
    .sort(compareByReminderDate)
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(buildReminder);

  // Android's inexact alarms can fire an hour late. Cancelling one in that window would lose it.
  const scheduledIds = new Set(scheduledReminders.map(({ productId }) => productId));
  const delayedReminders = products
    .filter(({ id, reminderDate }) => reminderDate < firstDate && scheduledIds.has(id))
    .map(buildReminder);

  const validReminders = [...delayedReminders, ...upcomingReminders];
  const staleReminders = subtractReminders(scheduledReminders, validReminders);
  return {
    productIdsToCancel: staleReminders.map(({ productId }) => productId),
    remindersToSchedule: subtractReminders(upcomingReminders, scheduledReminders),
  };
}
