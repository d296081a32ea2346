import {
  buildThoughtLog,
  createEmptyThoughtLogFields,
  getThoughtLogFields,
  validateThoughtLog,
} from '@/domain/thought-log';
import type { ThoughtLogFields } from '@/domain/thought-log';

const TIMESTAMP = '2020-01-31T22:30:00.000-03:00';
const JOY = { emotion: 'joy', intensity: 2 } as const;
const VALID_FIELDS: ThoughtLogFields = {
  ...createEmptyThoughtLogFields(),
  occurredAt: TIMESTAMP,
  situation: 'Team meeting',
  automaticThought: 'I will fail',
  emotions: [JOY],
};

it.each<[string, Partial<ThoughtLogFields>, object]>([
  ['the first five steps', {}, {}],
  ['a blank situation', { situation: ' \n' }, { situation: 'required' }],
  ['no automatic thought', { automaticThought: '' }, { automaticThought: 'required' }],
  ['2,000 emoji', { behaviour: '😀'.repeat(2000) }, {}],
  ['2,001 letters', { behaviour: 'a'.repeat(2001) }, { behaviour: 'too_long' }],
  ['no emotion', { emotions: [] }, { emotions: 'required' }],
  ['an unset intensity', { emotions: [{ ...JOY, intensity: null }] }, { emotions: 'invalid' }],
  ['a repeated emotion', { emotions: [JOY, JOY] }, { emotions: 'duplicate' }],
  ['a future time', { occurredAt: '2999-01-01T00:00:00Z' }, { occurredAt: 'in_future' }],
  ['restructuring without a reading', { restructured: true }, { alternativeReading: 'required' }],
])('validates %s', (_name, fields, expected) => {
  expect(validateThoughtLog({ ...VALID_FIELDS, ...fields })).toEqual(expected);
});

describe('buildThoughtLog', () => {
  it('dates the log by when it happened', () => {
    expect(buildThoughtLog('id', VALID_FIELDS, '2020-02-03T10:00:00Z').day).toBe('2020-01-31');
  });

  it('leaves out the restructuring steps that the user went back from', () => {
    const fields = { ...VALID_FIELDS, evidenceFor: 'abandoned' };

    expect(buildThoughtLog('id', fields, TIMESTAMP).evidenceFor).toBeNull();
  });

  it('names invalid fields without their text', () => {
    const fields = { ...VALID_FIELDS, situation: 'a'.repeat(2001) };

    expect(() => buildThoughtLog('id', fields, TIMESTAMP)).toThrow(
      new Error('Invalid fields: {"situation":"too_long"}'),
    );
  });

  it('returns to the same fields for editing', () => {
    const fields = { ...VALID_FIELDS, restructured: true, alternativeReading: ' I prepared\n' };

    expect(getThoughtLogFields(buildThoughtLog('id', fields, TIMESTAMP))).toEqual(fields);
  });
});
