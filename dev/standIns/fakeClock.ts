import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Fixes the time at `instant`, or follows the real time when it is null. */
  setNow(instant: Date | null): void;
}

export function createFakeClock(initialInstant: Date | null): FakeClock {
  let fixedInstant = initialInstant;
  return {
    now: () => new Date(fixedInstant ?? Date.now()),
    setNow(instant) {
      fixedInstant = instant;
    },
  };
}
