import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/lib/reminders';

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

/** Local notifications. A product has at most one, identified by the product's id. */
export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. Android 13 and later show it only once the channel exists. */
  requestPermission(): Promise<NotificationPermission>;
  /** Creates or renames the Android channel, which the system settings list as `channelName`. */
  configureChannel(channelName: string): Promise<void>;
  listScheduledReminders(): Promise<Reminder[]>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(productId: string): Promise<void>;
  /** Lists the products whose notification is in the notification centre. */
  listDeliveredProductIds(): Promise<string[]>;
  dismissDeliveredReminder(productId: string): Promise<void>;
  /**
   * Reports each tap once, including the tap that launched the app. Returns a function that
   * unsubscribes.
   */
  subscribeToTaps(listener: (productId: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// On Android, `granted` can be true while notifications are switched off; `status` covers both.
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status === Notifications.PermissionStatus.GRANTED, canAskAgain };
}

function toRequest(reminder: Reminder): Notifications.NotificationRequestInput {
  const { productId, title, body, triggerAt } = reminder;
  return {
    identifier: productId,
    // iOS reads a date trigger back as a relative interval, so `data` carries the instant.
    content: { title, body, sound: true, data: { triggerAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  };
}

function toReminder({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return {
    productId: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    triggerAt: String(content.data?.triggerAt ?? ''),
  };
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync(toRequest(reminder));
}

/**
 * After a force stop or a restore from backup, Android still lists the notifications but has no
 * alarms for them. The first read of each launch therefore sets the future alarms again.
 */
function createScheduleReader(): NotificationService['listScheduledReminders'] {
  let shouldRestoreAlarms = Platform.OS === 'android';

  return async () => {
    const reminders = (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder);
    if (shouldRestoreAlarms) {
      shouldRestoreAlarms = false;
      const futureReminders = reminders.filter(({ triggerAt }) => new Date(triggerAt) > new Date());
      await Promise.allSettled(futureReminders.map(scheduleReminder));
    }
    return reminders;
  };
}

function createTapSubscriber(): NotificationService['subscribeToTaps'] {
  let lastTapKey: string | null = null;

  return (listener) => {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // A launch tap can arrive both as the last response and as an event.
      const tapKey = `${notification.request.identifier}@${notification.date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      listener(notification.request.identifier);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  };
}

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Notifications.requestPermissionsAsync(request));
    },
    async configureChannel(channelName) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },
    listScheduledReminders: createScheduleReader(),
    scheduleReminder,
    cancelReminder: (productId) => Notifications.cancelScheduledNotificationAsync(productId),
    async listDeliveredProductIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismissDeliveredReminder: (productId) => Notifications.dismissNotificationAsync(productId),
    subscribeToTaps: createTapSubscriber(),
  };
}
