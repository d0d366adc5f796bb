import { ja } from '@/i18n/ja';
import { addDaysToDate } from '@/lib/dates';

import {
  advanceTime,
  buildRecord,
  buildRecords,
  changeStatus,
  createTestServices,
  expectFieldValue,
  expectHeading,
  expectLabel,
  expectText,
  fillNewProduct,
  openProduct,
  openTab,
  pickDate,
  pressButton,
  relaunchApp,
  renderApp,
  returnToForeground,
  runEvent,
  selectOption,
  type TestServices,
} from '../../test/support/app';

const GRANTED = { isGranted: true, canAskAgain: true };

function createGrantedServices() {
  const services = createTestServices();
  services.notifications.permission = GRANTED;
  return services;
}

function listTriggerTimes({ notifications }: TestServices) {
  return notifications.scheduledReminders.map(({ triggerAt }) => new Date(triggerAt));
}

async function saveReminderDate(date: string) {
  await pressButton('Edit product');
  await pickDate(/^Use up by:/, date);
  await pressButton('Save');
}

describe('the first reminder', () => {
  it('requests permission and is scheduled at 09:00', async () => {
    const { services } = await openProduct();
    expect(services.notifications.promptCount).toBe(0);

    await saveReminderDate('25 January 2027');

    expectText('Use by 25 Jan');
    expect(listTriggerTimes(services)).toEqual([new Date(2027, 0, 25, 9)]);
  });

  it('is saved with a banner to the system settings when permission is denied', async () => {
    const { services } = await openProduct();
    services.notifications.promptAnswer = 'deny';
    await saveReminderDate('25 January 2027');
    await pressButton('Open settings');

    expectText('Use by 25 Jan');
    expect(services.systemLinks.openedPages).toEqual(['settings']);
  });

  it('is saved and not scheduled when its time has passed', async () => {
    const { services } = await openProduct();
    await saveReminderDate('20 January 2027');

    expectText('due today');
    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('is saved when scheduling fails', async () => {
    const { services } = await openProduct();
    jest
      .spyOn(services.notifications, 'scheduleReminder')
      .mockRejectedValue(new Error('Scheduling failed'));
    await saveReminderDate('25 January 2027');

    expectText('Use by 25 Jan');
  });
});

describe('a scheduled reminder', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = createGrantedServices();
    await openProduct({ reminderDate: '2027-01-25' }, { services });
    expect(listTriggerTimes(services)).toHaveLength(1);
  });

  it('moves with its date', async () => {
    await saveReminderDate('28 January 2027');

    expect(listTriggerTimes(services)).toEqual([new Date(2027, 0, 28, 9)]);
  });

  it('moves with the reminder time in Settings', async () => {
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Reminder time');
    await selectOption('Hour 21');
    await selectOption('Minute 30');
    await pressButton('Remind me at 21:30');

    expect(listTriggerTimes(services)).toEqual([new Date(2027, 0, 25, 21, 30)]);
  });

  it('is reworded when the language changes', async () => {
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Language');
    await selectOption('日本語');

    expect(services.notifications.scheduledReminders).toMatchObject([
      { title: 'Rice Toner', body: ja.reminder.notificationBody },
    ]);
  });

  it('is cleared when the product is used up', async () => {
    await changeStatus('Used up');

    expectLabel('Use up by: —');
    expect(listTriggerTimes(services)).toEqual([]);
  });

  it('is cleared when the history editor marks the product as used up', async () => {
    await pressButton('Edit history');
    await selectOption('Used up');
    await pressButton('Save');

    expect(listTriggerTimes(services)).toEqual([]);
  });

  it.each([
    ['Remove reminder', 0],
    ['Keep it', 1],
  ])('offers "%s" when the product is stopped', async (choice, expectedCount) => {
    await changeStatus('Stopped');
    await pressButton(choice);

    expect(listTriggerTimes(services)).toHaveLength(expectedCount);
  });

  it('is cancelled when the product is deleted', async () => {
    await pressButton('Delete product');
    await pressButton('Delete');

    expect(listTriggerTimes(services)).toEqual([]);
  });
});

it('schedules the nearest 60 of 100 reminders, and later ones on foreground', async () => {
  const records = buildRecords(100, (index) => ({
    reminderDate: addDaysToDate('2027-01-20', 100 - index),
  }));
  const services = await renderApp({ services: createGrantedServices(), records });
  expect(listTriggerTimes(services).at(-1)).toEqual(new Date(2027, 0, 20 + 60, 9));

  // Ten days later, the phone has delivered ten of them.
  jest.setSystemTime(new Date(2027, 0, 30, 12));
  services.notifications.scheduledReminders.splice(0, 10);
  await returnToForeground();

  expect(listTriggerTimes(services)).toHaveLength(60);
  expect(listTriggerTimes(services).at(-1)).toEqual(new Date(2027, 0, 30 + 60, 9));
});

it('turns "due today" into "overdue 1 day" when midnight passes', async () => {
  jest.setSystemTime(new Date(2027, 0, 20, 23, 59));
  await renderApp({ records: [buildRecord({ reminderDate: '2027-01-20' })] });
  expectText('due today');

  await advanceTime(60_000);

  expectText('overdue 1 day');
});

it('keeps the schedule while storage is unreadable', async () => {
  const records = [buildRecord({ reminderDate: '2027-01-25' })];
  const services = await renderApp({ services: createGrantedServices(), records });
  services.failingOperations.add('getAllKeys');

  await relaunchApp(services);

  expectHeading("Couldn't open your records");
  expect(listTriggerTimes(services)).toHaveLength(1);
});

describe('a tap on a notification', () => {
  const record = buildRecord({ name: 'Night Cream' });

  it('opens the product from a cold start, above the Collection', async () => {
    const services = createTestServices();
    services.notifications.tapNotification(record.product.id);
    await renderApp({ services, records: [record] });
    expectHeading('Night Cream');

    await pressButton('Back');

    expectHeading('Collection');
  });

  it('opens the product and keeps an open draft', async () => {
    const { notifications } = await renderApp({ records: [record] });
    await fillNewProduct('Rice Toner');
    await runEvent(() => notifications.tapNotification(record.product.id));
    expectHeading('Night Cream');

    await pressButton('Back');

    expectFieldValue('Name', 'Rice Toner');
  });

  it('says that a deleted product is no longer there', async () => {
    const { notifications } = await renderApp();
    await runEvent(() => notifications.tapNotification(record.product.id));
    expectHeading('No longer here');

    await pressButton('Go back');

    expectHeading('Collection');
  });
});
