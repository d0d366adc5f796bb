import { planSchedule } from './schedulePlan';
import { buildRecord } from '../../../test/support/builders';
import { setTimeZone } from '../../../test/support/timeZone';

const PRODUCT = { id: 'toner', name: 'Toner', reminderDate: '2027-01-25' };
const REMINDER = {
  productId: 'toner',
  triggerAt: '2027-01-25T00:00:00.000Z',
  title: 'Reminder',
  body: 'Toner',
};
const EMPTY_PLAN = { productIdsToCancel: [], remindersToSchedule: [] };
const CANCELLATION_PLAN = { ...EMPTY_PLAN, productIdsToCancel: ['toner'] };

/** Without `overrides`, the schedule already matches the records. */
function buildPlan(overrides: Partial<Parameters<typeof planSchedule>[0]> = {}) {
  return planSchedule({
    records: [buildRecord(PRODUCT)],
    scheduledReminders: [REMINDER],
    reminderTime: '09:00',
    now: new Date('2027-01-20T12:00'),
    formatContent: (productName) => ({ title: 'Reminder', body: productName }),
    ...overrides,
  });
}

function buildReplacementPlan(changes: Partial<typeof REMINDER>) {
  return { ...CANCELLATION_PLAN, remindersToSchedule: [{ ...REMINDER, ...changes }] };
}

beforeEach(() => setTimeZone('Asia/Tokyo'));

describe('planSchedule', () => {
  it('schedules a new reminder at the local reminder time', () => {
    expect(buildPlan({ scheduledReminders: [] })).toEqual({
      ...EMPTY_PLAN,
      remindersToSchedule: [REMINDER],
    });
  });

  it('changes nothing when the schedule matches', () => {
    expect(buildPlan()).toEqual(EMPTY_PLAN);
  });

  it('cancels the reminder of a deleted product', () => {
    expect(buildPlan({ records: [] })).toEqual(CANCELLATION_PLAN);
  });

  it('cancels a cleared reminder', () => {
    const records = [buildRecord({ ...PRODUCT, reminderDate: null })];
    expect(buildPlan({ records })).toEqual(CANCELLATION_PLAN);
  });

  it('replaces a reminder after a date change', () => {
    const records = [buildRecord({ ...PRODUCT, reminderDate: '2028-02-29' })];
    expect(buildPlan({ records })).toEqual(
      buildReplacementPlan({ triggerAt: '2028-02-29T00:00:00.000Z' }),
    );
  });

  it('replaces a reminder after a name change', () => {
    const records = [buildRecord({ ...PRODUCT, name: 'Lotion' })];
    expect(buildPlan({ records })).toEqual(buildReplacementPlan({ body: 'Lotion' }));
  });

  it('replaces a reminder after a language change', () => {
    const plan = buildPlan({ formatContent: (body) => ({ title: 'リマインダー', body }) });
    expect(plan).toEqual(buildReplacementPlan({ title: 'リマインダー' }));
  });

  it('replaces a reminder after a reminder time change', () => {
    const plan = buildPlan({ reminderTime: '21:30' });
    expect(plan).toEqual(buildReplacementPlan({ triggerAt: '2027-01-25T12:30:00.000Z' }));
  });

  it('replaces a reminder after a time zone change', () => {
    setTimeZone('America/Los_Angeles');
    expect(buildPlan()).toEqual(buildReplacementPlan({ triggerAt: '2027-01-25T17:00:00.000Z' }));
  });

  it('schedules a reminder for later today', () => {
    const plan = buildPlan({ scheduledReminders: [], now: new Date('2027-01-25T08:59') });
    expect(plan.remindersToSchedule).toEqual([REMINDER]);
  });

  it.each(['2027-01-25T09:00', '2027-01-26T08:00'])('skips a time that has passed at %s', (now) => {
    expect(buildPlan({ scheduledReminders: [], now: new Date(now) })).toEqual(EMPTY_PLAN);
  });

  it('keeps a due reminder that the system has not delivered yet', () => {
    expect(buildPlan({ now: new Date('2027-01-25T09:10') })).toEqual(EMPTY_PLAN);
  });

  it('cancels a reminder whose time was moved into the past', () => {
    const plan = buildPlan({ reminderTime: '07:00', now: new Date('2027-01-25T08:00') });
    expect(plan).toEqual(CANCELLATION_PLAN);
  });

  it('selects the same 60 of 100 equal dates in either record order', () => {
    const records = Array.from({ length: 100 }, () => buildRecord({ reminderDate: '2027-02-01' }));
    const scheduledReminders = buildPlan({ records }).remindersToSchedule;

    expect(scheduledReminders).toHaveLength(60);
    expect(buildPlan({ records: records.reverse(), scheduledReminders })).toEqual(EMPTY_PLAN);
  });
});
