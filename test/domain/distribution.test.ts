import * as fc from 'fast-check';

import { computeDistribution } from '@/domain/distribution';
import { EMOTIONS } from '@/domain/emotions';

function computePercentages(joyCount: number, sadnessCount: number) {
  const emotions = [...Array(joyCount).fill('joy'), ...Array(sadnessCount).fill('sadness')];
  return computeDistribution(emotions.map((emotion) => ({ emotion }))).map(
    ({ percentage }) => percentage,
  );
}

it('gives 75% and 25% for three of joy and one of sadness', () => {
  expect(computePercentages(3, 1)).toEqual([75, 25, 0, 0, 0]);
});

it('rounds each half up, so the total may be 101', () => {
  expect(computePercentages(7, 1)).toEqual([88, 13, 0, 0, 0]);
});

it('gives zeros for an empty month', () => {
  expect(computePercentages(0, 0)).toEqual([0, 0, 0, 0, 0]);
});

it('counts every check-in once and is within half a point of the exact share', () => {
  const checkInArbitrary = fc.record({ emotion: fc.constantFrom(...EMOTIONS) });
  const monthArbitrary = fc.array(checkInArbitrary, { minLength: 1, maxLength: 31, size: 'max' });
  const property = fc.property(monthArbitrary, (checkIns) => {
    const shares = computeDistribution(checkIns);

    expect(shares.reduce((total, { count }) => total + count, 0)).toBe(checkIns.length);
    for (const { count, percentage } of shares) {
      expect(Math.abs(percentage - (count * 100) / checkIns.length)).toBeLessThanOrEqual(0.5);
    }
  });

  fc.assert(property, { seed: 1 });
});
