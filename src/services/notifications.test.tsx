import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './notifications';

// The Android preset lacks native modules that the library loads at import.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const responseListeners = new Set<(response: unknown) => void>();

const REMINDER = {
  productId: 'toner',
  triggerAt: '2100-01-25T00:00:00.000Z',
  title: 'Reminder',
  body: 'Toner',
};

/** Returns the request for `reminder` as the library lists it, without a usable trigger. */
async function buildStoredRequest(reminder: typeof REMINDER) {
  await createDeviceNotifications().scheduleReminder(reminder);
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  library.scheduleNotificationAsync.mockClear();
  return JSON.parse(JSON.stringify({ ...request, trigger: null }));
}

/** As in the native emitter, a tap becomes the last response and is also sent as an event. */
function emitTap(identifier: string, date = 1) {
  const response = { notification: { date, request: { identifier } } };
  library.getLastNotificationResponse.mockReturnValue(response);
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.resetAllMocks();
  responseListeners.clear();
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

describe('presentation', () => {
  it('shows a notification while the app is in the foreground', async () => {
    createDeviceNotifications();
    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it('creates the channel on Android only', async () => {
    await createDeviceNotifications().configureChannel('リマインダー');
    const androidCall = ['reminders', expect.objectContaining({ name: 'リマインダー' })];
    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [androidCall] }),
    );
  });
});

describe('permission', () => {
  it.each([
    ['a grant', { status: 'granted', granted: true, canAskAgain: true }, true],
    ['a final denial', { status: 'denied', granted: false, canAskAgain: false }, false],
    [
      'Android 13 before the prompt',
      { status: 'denied', granted: false, canAskAgain: true },
      false,
    ],
    ['disabled notifications', { status: 'denied', granted: true, canAskAgain: true }, false],
  ])('maps the status of %s', async (_, status, isGranted) => {
    library.getPermissionsAsync.mockResolvedValue(status);
    expect(await createDeviceNotifications().getPermission()).toEqual({
      isGranted,
      canAskAgain: status.canAskAgain,
    });
  });

  it('returns the answer to the prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
    expect(await createDeviceNotifications().requestPermission()).toMatchObject({
      isGranted: true,
    });
  });
});

describe('schedule', () => {
  it("uses a date trigger and the product's id", async () => {
    await createDeviceNotifications().scheduleReminder(REMINDER);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'toner',
      content: expect.objectContaining({ title: 'Reminder', body: 'Toner' }),
      trigger: { type: 'date', date: new Date(REMINDER.triggerAt), channelId: 'reminders' },
    });
  });

  it('reads a reminder back unchanged', async () => {
    const request = await buildStoredRequest(REMINDER);
    library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expect(await createDeviceNotifications().listScheduledReminders()).toEqual([REMINDER]);
  });

  it('restores future alarms once per launch on Android only', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      await buildStoredRequest(REMINDER),
      await buildStoredRequest({ ...REMINDER, productId: 'due', triggerAt: '2020-01-01T00:00Z' }),
    ]);
    const service = createDeviceNotifications();
    await service.listScheduledReminders();
    await service.listScheduledReminders();

    const restoredIds = library.scheduleNotificationAsync.mock.calls.map(
      ([request]) => request.identifier,
    );
    expect(restoredIds).toEqual(Platform.select({ ios: [], android: ['toner'] }));
  });

  it("cancels by the product's id", async () => {
    await createDeviceNotifications().cancelReminder('toner');
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('toner');
  });

  it('dismisses a delivered notification by the id that it lists', async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'toner' } },
    ]);
    const service = createDeviceNotifications();
    const [productId] = await service.listDeliveredProductIds();
    await service.dismissDeliveredReminder(productId);
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('toner');
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  it('reports a tap while the app runs', () => {
    createDeviceNotifications().subscribeToTaps(listener);
    emitTap('toner');
    expect(listener.mock.calls).toEqual([['toner']]);
  });

  it('reports a cold-start tap to the first subscription only', () => {
    emitTap('toner');
    createDeviceNotifications().subscribeToTaps(listener);
    createDeviceNotifications().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['toner']]);
  });

  it('reports a cold-start tap once when its event arrives late', () => {
    emitTap('toner');
    createDeviceNotifications().subscribeToTaps(listener);
    emitTap('toner');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a later notification of the same product', () => {
    createDeviceNotifications().subscribeToTaps(listener);
    emitTap('toner', 1);
    emitTap('toner', 2);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('reports nothing after unsubscribe', () => {
    const unsubscribe = createDeviceNotifications().subscribeToTaps(listener);
    unsubscribe();
    emitTap('toner');
    expect(listener).not.toHaveBeenCalled();
  });
});
