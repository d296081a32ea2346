import * as fc from 'fast-check';

import { addDays } from '@/domain/days';
import { buildTimeline } from '@/domain/timeline';

function createEntries(type: string, ages: number[]) {
  return [...ages]
    .sort((first, second) => first - second)
    .map((age, index) => ({ id: `${type} ${index}`, day: addDays('2027-01-21', -age) }));
}

function takeEntries<Entry>(entries: Entry[], count: number) {
  return { items: entries.slice(0, count), hasNextPage: count < entries.length };
}

it('puts the newest day first, and its check-in before its thought logs', () => {
  const checkIns = { items: createEntries('check-in', [1, 2]), hasNextPage: false };
  const thoughtLogs = { items: createEntries('log', [0, 1, 1]), hasNextPage: false };

  const { entries } = buildTimeline(checkIns, thoughtLogs);

  expect(entries.map(({ id }) => id)).toEqual([
    'log 0',
    'check-in 0',
    'log 1',
    'log 2',
    'check-in 1',
  ]);
});

it('only appends while paging, and ends with every entry once', () => {
  const ageArbitrary = fc.nat(40);
  const property = fc.property(
    fc.uniqueArray(ageArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(ageArbitrary, { maxLength: 60, size: 'max' }),
    fc.integer({ min: 1, max: 8 }),
    (checkInAges, logAges, pageSize) => {
      const checkIns = createEntries('check-in', checkInAges);
      const logs = createEntries('log', logAges);
      let [checkInCount, logCount] = [pageSize, pageSize];
      const buildLoadedTimeline = () =>
        buildTimeline(takeEntries(checkIns, checkInCount), takeEntries(logs, logCount));

      let timeline = buildLoadedTimeline();
      while (timeline.needsCheckIns || timeline.needsThoughtLogs) {
        const previousEntries = timeline.entries;
        if (timeline.needsCheckIns) checkInCount += pageSize;
        if (timeline.needsThoughtLogs) logCount += pageSize;
        timeline = buildLoadedTimeline();
        expect(timeline.entries.length).toBeGreaterThan(previousEntries.length);
        expect(timeline.entries.slice(0, previousEntries.length)).toEqual(previousEntries);
      }

      expect(timeline.entries.map(({ id }) => id).sort()).toEqual(
        [...checkIns, ...logs].map(({ id }) => id).sort(),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
