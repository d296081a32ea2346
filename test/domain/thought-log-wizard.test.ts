import { applyPickedDate, findFirstInvalidStep, getPickerDate } from '@/domain/thought-log-wizard';

describe('findFirstInvalidStep', () => {
  it.each([
    [{ occurredAt: 'in_future', emotions: 'required' }, 1],
    [{ alternativeReading: 'required', emotions: 'invalid' }, 3],
    [{ alternativeReading: 'required' }, 9],
  ])('maps %j to step %d', (errors, expectedStep) => {
    expect(findFirstInvalidStep(errors)).toBe(expectedStep);
  });
});

describe('applyPickedDate', () => {
  it.each(['date', 'time'] as const)('changes nothing when the %s is only confirmed', (mode) => {
    const occurredAt = '2027-03-01T00:15:42.123+09:00';

    expect(applyPickedDate(occurredAt, mode, getPickerDate(occurredAt))).toBe(occurredAt);
  });

  it('uses the UTC offset that the phone had on the picked day', () => {
    const timestamp = applyPickedDate('2027-03-01T14:00:00-03:00', 'date', new Date(2018, 11, 5));

    expect(timestamp).toBe('2018-12-05T14:00:00.000-02:00');
  });

  it('stays on a day whose midnight did not exist', () => {
    const pickedDate = new Date(2018, 10, 4, 12);

    const timestamp = applyPickedDate('2027-03-01T00:30:00-03:00', 'date', pickedDate);

    expect(timestamp).toBe('2018-11-04T01:30:00.000-02:00');
  });
});
