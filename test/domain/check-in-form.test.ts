import { getInitialFields, hasUnsavedFields, isDraftRestorable } from '@/domain/check-in-form';

const TODAY = '2027-01-21';
const YESTERDAY = '2027-01-20';
const FIELDS = { emotion: 'anxiety', intensity: 4, note: '' } as const;
const CHECK_IN = { ...FIELDS, day: TODAY, note: null, updatedAt: `${TODAY}T21:00:00.000-03:00` };

describe('hasUnsavedFields', () => {
  it.each([
    [{ emotion: 'joy' }, true],
    [{ intensity: 2 }, true],
    [{ note: 'x' }, true],
    [{ note: ' \n' }, false],
  ] as const)('compares %j with the saved check-in', (changes, expected) => {
    expect(hasUnsavedFields({ ...FIELDS, ...changes }, CHECK_IN)).toBe(expected);
  });
});

describe('isDraftRestorable', () => {
  it('drops an earlier day’s draft that has no note', () => {
    expect(isDraftRestorable({ day: YESTERDAY, fields: FIELDS }, undefined, TODAY)).toBe(false);
  });

  it('drops an earlier day’s draft whose note is already saved', () => {
    const draft = { day: YESTERDAY, fields: { ...FIELDS, intensity: 1, note: 'saved' } };

    expect(isDraftRestorable(draft, { ...CHECK_IN, note: 'saved' }, TODAY)).toBe(false);
  });
});

describe('getInitialFields', () => {
  it('prefers the draft to the saved check-in, and the tapped emotion to both', () => {
    const draft = { day: TODAY, fields: { ...FIELDS, intensity: 1, note: 'draft' } };

    const fields = getInitialFields({ today: TODAY, checkIn: CHECK_IN, draft, emotion: 'joy' });

    expect(fields).toEqual({ emotion: 'joy', intensity: 1, note: 'draft' });
  });
});
