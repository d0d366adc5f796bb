import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDaysToDate, toCalendarDate, toLocalInstant } from '@/lib/dates';
import type { Clock } from '@/services/clock';
import type { CalendarDate } from '@/types/records';

/** Timers ignore clock and time zone changes, so the time to midnight is measured repeatedly. */
const MAX_REFRESH_DELAY_MS = 60_000;

export interface TodayState {
  today: CalendarDate;
  refreshToday(): void;
}

export function createTodayStore(clock: Clock): StoreApi<TodayState> {
  return createStore<TodayState>()((set, get) => ({
    today: toCalendarDate(clock.now()),
    refreshToday() {
      const today = toCalendarDate(clock.now());
      if (today !== get().today) set({ today });
    },
  }));
}

/** Refreshes `store` at every local midnight. Returns a function that stops the timer. */
export function scheduleMidnightRefresh(store: StoreApi<TodayState>, clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function startTimer(): void {
    const now = clock.now();
    const midnight = toLocalInstant(addDaysToDate(toCalendarDate(now), 1));
    const delayMs = Math.min(midnight.getTime() - now.getTime(), MAX_REFRESH_DELAY_MS);
    timer = setTimeout(() => {
      startTimer();
      store.getState().refreshToday();
    }, delayMs);
  }

  startTimer();
  return () => clearTimeout(timer);
}
