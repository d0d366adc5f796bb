import * as fc from 'fast-check';

import { addDaysToDate } from '@/lib/dates';
import type { ProductRecord } from '@/types/records';

import { createReminderStore } from './reminderStore';
import { createFakeClock } from '../../dev/standIns/fakeClock';
import { createFakeNotifications } from '../../dev/standIns/fakeNotifications';
import { buildRecord } from '../../test/support/builders';

const GRANTED = { isGranted: true, canAskAgain: true };
const UNDETERMINED = { isGranted: false, canAskAgain: true };
const DENIED = { isGranted: false, canAskAgain: false };
const NATIVE_ERROR = new Error('Native call failed');
const WORDING = {
  channelName: 'Reminders',
  formatContent: (productName: string) => ({ title: 'Reminder', body: productName }),
};

function createFixture(permission = GRANTED) {
  const clock = createFakeClock(new Date('2027-01-20T12:00'));
  const notifications = createFakeNotifications();
  notifications.permission = permission;
  const store = createReminderStore({ notifications, clock });
  return {
    clock,
    notifications,
    store,
    reconcileRecords: (records: ProductRecord[], reminderTime = '09:00') =>
      store.getState().reconcileReminders(records, reminderTime, WORDING),
    listScheduledIds: () => notifications.scheduledReminders.map(({ productId }) => productId),
  };
}

/** Builds one record per offset in days from today, with its index as id. */
function buildRecords(dayOffsets: number[]) {
  return dayOffsets.map((dayOffset, index) =>
    buildRecord({ id: String(index), reminderDate: addDaysToDate('2027-01-20', dayOffset) }),
  );
}

function buildRange(firstValue: number, length: number) {
  return Array.from({ length }, (_, index) => firstValue + index);
}

describe('permission', () => {
  it('is null until it is read', async () => {
    const { store, reconcileRecords } = createFixture(DENIED);
    expect(store.getState().permission).toBeNull();
    await reconcileRecords([]);
    expect(store.getState().permission).toEqual(DENIED);
  });

  it('keeps its identity when a read finds no change', async () => {
    const { store, notifications, reconcileRecords } = createFixture();
    await reconcileRecords([]);
    notifications.permission = { ...GRANTED };
    await reconcileRecords([]);
    expect(store.getState().permission).toBe(GRANTED);
  });

  it.each([
    ['grant', GRANTED],
    ['deny', DENIED],
  ] as const)('stores the prompt answer %s', async (promptAnswer, expectedPermission) => {
    const { store, notifications } = createFixture(UNDETERMINED);
    notifications.promptAnswer = promptAnswer;
    await store.getState().requestPermission('Reminders');
    expect(store.getState().permission).toEqual(expectedPermission);
  });

  it.each([GRANTED, DENIED])('is not requested when it is %j', async (permission) => {
    const { store, notifications } = createFixture(permission);
    const requestPermission = jest.spyOn(notifications, 'requestPermission');
    await store.getState().requestPermission('Reminders');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('stays null when the service rejects', async () => {
    const { store, notifications, reconcileRecords } = createFixture();
    jest.spyOn(notifications, 'getPermission').mockRejectedValue(NATIVE_ERROR);
    await reconcileRecords([]);
    await store.getState().requestPermission('Reminders');
    expect(store.getState().permission).toBeNull();
  });
});

describe('reconcileReminders', () => {
  it('neither prompts nor schedules without permission', async () => {
    const { notifications, reconcileRecords } = createFixture(UNDETERMINED);
    await reconcileRecords(buildRecords([1]));
    expect(notifications).toMatchObject({ promptCount: 0, scheduledReminders: [] });
  });

  it('schedules a saved reminder as soon as the prompt is granted', async () => {
    const { store, reconcileRecords, listScheduledIds } = createFixture(UNDETERMINED);
    await reconcileRecords(buildRecords([1]));
    await store.getState().requestPermission('Reminders');
    expect(listScheduledIds()).toEqual(['0']);
  });

  it('cancels the reminder of a deleted product after permission was revoked', async () => {
    const { notifications, reconcileRecords, listScheduledIds } = createFixture();
    await reconcileRecords(buildRecords([1, 2]));
    notifications.permission = DENIED;
    await reconcileRecords(buildRecords([1]));
    expect(listScheduledIds()).toEqual(['0']);
  });

  it('dismisses delivered notifications of deleted products and cleared reminders', async () => {
    const { notifications, reconcileRecords } = createFixture();
    notifications.deliveredProductIds = ['0', 'cleared', 'deleted'];
    await reconcileRecords([...buildRecords([-1]), buildRecord({ id: 'cleared' })]);
    expect(notifications.deliveredProductIds).toEqual(['0']);
  });

  it('schedules the nearest 60 of 100 pending reminders', async () => {
    const { reconcileRecords, listScheduledIds } = createFixture();
    await reconcileRecords(buildRecords(buildRange(1, 100)).reverse());
    expect(listScheduledIds()).toEqual(buildRange(0, 60).map(String));
  });

  it('schedules the other 40 once the first 40 were delivered', async () => {
    const { clock, notifications, reconcileRecords, listScheduledIds } = createFixture();
    const records = buildRecords(buildRange(1, 100));
    await reconcileRecords(records);
    clock.setNow(new Date('2027-03-01T12:00'));
    notifications.scheduledReminders = notifications.scheduledReminders.slice(40);
    await reconcileRecords(records);
    expect(listScheduledIds()).toEqual(buildRange(40, 60).map(String));
  });

  it('schedules the other reminders when one fails', async () => {
    const { notifications, reconcileRecords, listScheduledIds } = createFixture();
    jest.spyOn(notifications, 'scheduleReminder').mockRejectedValueOnce(NATIVE_ERROR);
    await reconcileRecords(buildRecords([1, 2]));
    expect(listScheduledIds()).toEqual(['1']);
  });

  it.each(['listScheduledReminders', 'scheduleReminder', 'listDeliveredProductIds'] as const)(
    'recovers on the next call after %s rejects',
    async (methodName) => {
      const { notifications, reconcileRecords, listScheduledIds } = createFixture();
      jest.spyOn(notifications, methodName).mockRejectedValueOnce(NATIVE_ERROR);
      await reconcileRecords(buildRecords([1]));
      await reconcileRecords(buildRecords([1]));
      expect(listScheduledIds()).toEqual(['0']);
    },
  );

  it('ends any overlapping calls with the schedule of the last one', async () => {
    const callArbitrary = fc.tuple(
      fc.array(fc.integer({ min: -3, max: 30 }), { maxLength: 100, size: 'max' }).map(buildRecords),
      fc.constantFrom('09:00', '21:00'),
    );
    const property = fc.asyncProperty(
      fc.array(callArbitrary, { maxLength: 4 }),
      callArbitrary,
      async (earlierCalls, lastCall) => {
        const actual = createFixture();
        const expected = createFixture();
        await Promise.all(
          [...earlierCalls, lastCall].map((call) => actual.reconcileRecords(...call)),
        );
        await expected.reconcileRecords(...lastCall);
        expect(new Set(actual.notifications.scheduledReminders)).toEqual(
          new Set(expected.notifications.scheduledReminders),
        );
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
