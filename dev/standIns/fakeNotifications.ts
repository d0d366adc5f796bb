import { compareDates } from '@/lib/dates';
import type { Reminder } from '@/lib/reminders';
import type { NotificationPermission, NotificationService } from '@/services/notifications';

const IOS_SCHEDULE_LIMIT = 64;

export interface FakeNotifications extends NotificationService {
  /** Starts as on a fresh install: not granted, and the prompt can appear. */
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'grant' | 'deny';
  promptCount: number;
  channelName: string | null;
  /** Nearest first. As on iOS, only the nearest 64 are kept. */
  scheduledReminders: Reminder[];
  deliveredProductIds: string[];
  /** Without a listener, the tap is kept for the first one, as at a cold start. */
  tapNotification(productId: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(productId: string) => void>();
  let launchProductId: string | null = null;

  function listOtherReminders(productId: string): Reminder[] {
    return fake.scheduledReminders.filter((reminder) => reminder.productId !== productId);
  }

  const fake: FakeNotifications = {
    permission: { isGranted: false, canAskAgain: true },
    promptAnswer: 'grant',
    promptCount: 0,
    channelName: null,
    scheduledReminders: [],
    deliveredProductIds: [],

    getPermission: async () => fake.permission,
    async requestPermission() {
      // As on Android 13, there is no prompt before a channel exists.
      if (fake.channelName !== null && !fake.permission.isGranted && fake.permission.canAskAgain) {
        const isGranted = fake.promptAnswer === 'grant';
        fake.promptCount += 1;
        fake.permission = { isGranted, canAskAgain: isGranted };
      }
      return fake.permission;
    },
    async configureChannel(channelName) {
      fake.channelName = channelName;
    },

    listScheduledReminders: async () => fake.scheduledReminders,
    async scheduleReminder(reminder) {
      fake.scheduledReminders = [...listOtherReminders(reminder.productId), reminder]
        .sort((first, second) => compareDates(first.triggerAt, second.triggerAt))
        .slice(0, IOS_SCHEDULE_LIMIT);
    },
    async cancelReminder(productId) {
      fake.scheduledReminders = listOtherReminders(productId);
    },

    listDeliveredProductIds: async () => fake.deliveredProductIds,
    async dismissDeliveredReminder(productId) {
      fake.deliveredProductIds = fake.deliveredProductIds.filter((id) => id !== productId);
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchProductId !== null) fake.tapNotification(launchProductId);
      return () => {
        tapListeners.delete(listener);
      };
    },
    tapNotification(productId) {
      launchProductId = tapListeners.size === 0 ? productId : null;
      tapListeners.forEach((listener) => listener(productId));
    },
  };
  return fake;
}
