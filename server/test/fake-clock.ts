import type { Clock } from '../src/clock';

export interface FakeClock extends Clock {
  setNow(instant: Date | string): void;
  advanceBy(milliseconds: number): void;
  reset(): void;
}

/** Returns a clock that keeps running, at an offset from the system clock that the test sets. */
export function createFakeClock(): FakeClock {
  let offsetMilliseconds = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMilliseconds),
    setNow(instant) {
      offsetMilliseconds = new Date(instant).getTime() - Date.now();
    },
    advanceBy(milliseconds) {
      offsetMilliseconds += milliseconds;
    },
    reset() {
      offsetMilliseconds = 0;
    },
  };
}
