import { createDeviceClock } from '@/services/clock';

import { createTodayStore, scheduleMidnightRefresh } from './todayStore';
import { setTimeZone } from '../../test/support/timeZone';

const HOUR_MS = 3_600_000;

function startStore(localTime: string) {
  jest.useFakeTimers({ now: new Date(localTime) });
  const clock = createDeviceClock();
  const store = createTodayStore(clock);
  return { store, stopRefresh: scheduleMidnightRefresh(store, clock) };
}

afterEach(() => jest.useRealTimers());

describe('refreshToday', () => {
  it('reads the date that the clock reached while timers were suspended', () => {
    const { store } = startStore('2027-01-20T12:00');
    jest.setSystemTime(new Date('2027-01-23T08:00'));
    store.getState().refreshToday();
    expect(store.getState().today).toBe('2027-01-23');
  });
});

describe('scheduleMidnightRefresh', () => {
  it('changes the date exactly at midnight', () => {
    const { store } = startStore('2026-12-31T23:58:30');
    jest.advanceTimersByTime(89_999);
    expect(store.getState().today).toBe('2026-12-31');
    jest.advanceTimersByTime(1);
    expect(store.getState().today).toBe('2027-01-01');
  });

  it('notifies subscribers once per day', () => {
    const { store } = startStore('2028-02-28T12:00');
    const dates: string[] = [];
    store.subscribe(({ today }) => dates.push(today));
    jest.advanceTimersByTime(48 * HOUR_MS);
    expect(dates).toEqual(['2028-02-29', '2028-03-01']);
  });

  it.each([
    ['a 23-hour day', 'America/Los_Angeles', '2027-03-14', 23, '2027-03-15'],
    ['a day whose midnight is skipped', 'America/Santiago', '2027-09-04', 24, '2027-09-05'],
  ])('changes the date at the end of %s', (_, timeZone, date, hourCount, expectedDate) => {
    setTimeZone(timeZone);
    const { store } = startStore(`${date}T00:00`);
    jest.advanceTimersByTime(hourCount * HOUR_MS);
    expect(store.getState().today).toBe(expectedDate);
  });

  it('follows a time zone change within a minute', () => {
    setTimeZone('Asia/Tokyo');
    const { store } = startStore('2027-01-20T08:00');
    setTimeZone('America/Los_Angeles');
    jest.advanceTimersByTime(60_000);
    expect(store.getState().today).toBe('2027-01-19');
  });

  it('leaves no timer after it is stopped', () => {
    const { stopRefresh } = startStore('2027-01-20T23:30');
    jest.advanceTimersByTime(HOUR_MS);
    stopRefresh();
    expect(jest.getTimerCount()).toBe(0);
  });
});
