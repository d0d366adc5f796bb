import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { listProductsWithReminder, planSchedule, type ReminderContent } from '@/lib/reminders';
import type { Clock } from '@/services/clock';
import type { NotificationPermission, NotificationService } from '@/services/notifications';
import { createWriteQueue } from '@/storage/writeQueue';
import type { ProductRecord } from '@/types/records';

export interface ReminderWording {
  channelName: string;
  formatContent(productName: string): ReminderContent;
}

/** No action rejects: the dates are already saved, and the next reconciliation retries. */
export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Shows the system prompt if it can still appear, then repeats the last reconciliation. */
  requestPermission(channelName: string): Promise<void>;
  /** Makes the notifications match `records` and reads `permission`. Calls run in order. */
  reconcileReminders(
    records: ProductRecord[],
    reminderTime: string,
    wording: ReminderWording,
  ): Promise<void>;
}

interface ReminderServices {
  notifications: NotificationService;
  clock: Clock;
}

interface ReconciliationInput extends ReminderWording {
  records: ProductRecord[];
  reminderTime: string;
}

export function createReminderStore({
  notifications,
  clock,
}: ReminderServices): StoreApi<ReminderState> {
  const enqueueTask = createWriteQueue();
  let lastInput: ReconciliationInput | null = null;

  return createStore<ReminderState>()((set, get) => {
    function setPermission(permission: NotificationPermission): void {
      if (!shallow(permission, get().permission)) set({ permission });
    }

    async function readPermission(): Promise<NotificationPermission> {
      const permission = await notifications.getPermission();
      setPermission(permission);
      return permission;
    }

    async function promptForPermission(channelName: string): Promise<void> {
      const { isGranted, canAskAgain } = await readPermission();
      if (isGranted || !canAskAgain) return;
      await notifications.configureChannel(channelName);
      setPermission(await notifications.requestPermission());
      if (lastInput) await enqueueReconciliation(lastInput);
    }

    async function updateSchedule(input: ReconciliationInput): Promise<void> {
      const scheduledReminders = await notifications.listScheduledReminders();
      const plan = planSchedule({ ...input, scheduledReminders, now: clock.now() });
      await Promise.allSettled(
        plan.productIdsToCancel.map((productId) => notifications.cancelReminder(productId)),
      );
      if (!(await readPermission()).isGranted) return;
      await notifications.configureChannel(input.channelName);
      await Promise.allSettled(
        plan.remindersToSchedule.map((reminder) => notifications.scheduleReminder(reminder)),
      );
    }

    /** Keeps the name of a deleted or used-up product out of the notification centre. */
    async function dismissStaleReminders(records: ProductRecord[]): Promise<void> {
      const deliveredIds = await notifications.listDeliveredProductIds();
      const validIds = new Set(listProductsWithReminder(records).map(({ id }) => id));
      const staleIds = deliveredIds.filter((productId) => !validIds.has(productId));
      await Promise.allSettled(
        staleIds.map((productId) => notifications.dismissDeliveredReminder(productId)),
      );
    }

    function enqueueReconciliation(input: ReconciliationInput): Promise<void> {
      lastInput = input;
      return enqueueTask(async () => {
        await Promise.allSettled([updateSchedule(input), dismissStaleReminders(input.records)]);
      });
    }

    return {
      permission: null,
      requestPermission: (channelName) => promptForPermission(channelName).catch(() => undefined),
      reconcileReminders: (records, reminderTime, wording) =>
        enqueueReconciliation({ records, reminderTime, ...wording }),
    };
  });
}
