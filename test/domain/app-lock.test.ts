import { hasLockTimeoutExpired } from '@/domain/app-lock';

const START = { wallMs: 1_800_000_000_000, monotonicMs: 5_000 };

it.each([
  ['just under a minute passed', 59_999, 59_999, false],
  ['a minute passed', 60_000, 60_000, true],
  ['the phone slept for 30 seconds', 30_000, 1_000, false],
  ['the phone slept for an hour', 3_600_000, 1_000, true],
  ['network time moved the clock back by a second', 9_000, 10_000, false],
  ['the clock was set to before the start', -3_600_000, 10_000, true],
  ['the clock was set back to the start', 0, 30_000, true],
])('when %s', (_name, wallElapsedMs, monotonicElapsedMs, expected) => {
  const end = {
    wallMs: START.wallMs + wallElapsedMs,
    monotonicMs: START.monotonicMs + monotonicElapsedMs,
  };

  expect(hasLockTimeoutExpired(START, end)).toBe(expected);
});
