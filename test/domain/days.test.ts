import * as fc from 'fast-check';

import {
  addDays,
  addMonths,
  advancePast,
  buildMonthGrid,
  createTimestamp,
  getClockTime,
  getMillisecondsUntilTomorrow,
  getTimestampDay,
  getToday,
  getTodayAtOffset,
  isValidDay,
  listMonths,
  shiftTimestamp,
} from '@/domain/days';
import { freezeClock, withTimeZone } from '@test/helpers/clock';

const SEED = { seed: 1 };
const dateArbitrary = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2099-12-31'),
  noInvalidDate: true,
});

describe('today', () => {
  it('is the local date when UTC is already in the next month', () => {
    freezeClock('2027-02-01T01:30:00Z');

    expect(getToday()).toBe('2027-01-31');
    expect(createTimestamp()).toBe('2027-01-31T22:30:00.000-03:00');
  });

  it('follows the time zone', async () => {
    freezeClock('2027-03-11T00:30:00-03:00');

    await withTimeZone('America/Manaus', () => expect(getToday()).toBe('2027-03-10'));
  });

  it("can be taken at another person's offset", () => {
    freezeClock('2027-03-11T00:30:00-03:00');

    expect([-240, -180, 540].map(getTodayAtOffset)).toEqual([
      '2027-03-10',
      '2027-03-11',
      '2027-03-11',
    ]);
  });

  it('ends at local midnight', () => {
    freezeClock('2027-01-11T23:58:00-03:00');

    expect(getMillisecondsUntilTomorrow()).toBe(120_000);
  });
});

describe('buildMonthGrid', () => {
  it('puts 1 March 2027 in the second column', () => {
    expect(buildMonthGrid('2027-03')[0]?.slice(0, 2)).toEqual([null, '2027-03-01']);
  });

  it('has 30 distinct days in November 2018, when a midnight was skipped', () => {
    expect(new Set(buildMonthGrid('2018-11').flat().filter(Boolean)).size).toBe(30);
  });

  it("puts any day once in its month, in its weekday's column", () => {
    const property = fc.property(dateArbitrary, (date) => {
      const day = date.toISOString().slice(0, 10);

      const cells = buildMonthGrid(day.slice(0, 7)).flat();

      expect(cells.length % 7).toBe(0);
      expect(cells.filter((cell) => cell === day)).toHaveLength(1);
      expect(cells.indexOf(day) % 7).toBe(date.getUTCDay());
    });

    fc.assert(property, SEED);
  });
});

describe('calendar arithmetic', () => {
  it('crosses leap days and years', () => {
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  it('lists every month of a range', () => {
    expect(listMonths('2027-01-31', '2027-03-01')).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  it.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-13-01', false],
    ['2027-1-1', false],
  ])('judges %s as valid: %s', (day, expected) => {
    expect(isValidDay(day)).toBe(expected);
  });
});

describe('timestamps', () => {
  it('keep their own date and clock time in any zone', () => {
    const timestamp = '2027-02-01T00:15:00.000+09:00';

    expect([getTimestampDay(timestamp), getClockTime(timestamp)]).toEqual(['2027-02-01', '00:15']);
  });

  it('shift by the exact amount and keep their offset', () => {
    const offsets = fc.constantFrom('Z', '-03:00', '+05:45');
    const property = fc.property(dateArbitrary, offsets, fc.integer(), (date, offset, shiftMs) => {
      const timestamp = date.toISOString().replace('Z', offset);

      const shifted = shiftTimestamp(timestamp, shiftMs);

      expect(Date.parse(shifted) - Date.parse(timestamp)).toBe(shiftMs);
      expect(shifted.endsWith(offset)).toBe(true);
    });

    fc.assert(property, SEED);
  });

  it('advance past every previous version, and no further than needed', () => {
    const property = fc.property(dateArbitrary, fc.array(dateArbitrary), (now, previousDates) => {
      const previous = previousDates.map((date) => createTimestamp(date));

      const timestamp = advancePast(createTimestamp(now), previous);

      const expectedMs = Math.max(
        now.getTime(),
        ...previousDates.map((date) => date.getTime() + 1),
      );
      expect(Date.parse(timestamp)).toBe(expectedMs);
    });

    fc.assert(property, SEED);
  });
});
