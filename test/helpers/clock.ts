import { runInThisContext } from 'node:vm';

/** Fakes the date and the timers, but not the scheduling that `waitUntilIdle` relies on. */
export function freezeClock(timestamp: string) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export function setClock(timestamp: string) {
  jest.setSystemTime(new Date(timestamp));
}

/** Runs `task` with the process in `timeZone`. */
export async function withTimeZone(timeZone: string, task: () => unknown) {
  // Jest gives each test file a copy of `process.env`. Only the original changes the zone.
  const { env } = runInThisContext('process');
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    await task();
  } finally {
    env.TZ = previousTimeZone;
  }
}
