import { validateCheckIn } from '@/domain/check-in';
import {
  normalizeVerificationCode,
  validateAlias,
  validateDisplayName,
  validateEmail,
  validatePassword,
  validateVerificationCode,
} from '@/domain/validation';

it.each([
  [' Ana.Souza+app@Example.com.br ', null],
  ['  ', 'required'],
  ['ana@example', 'invalid'],
  ['ana@example..com', 'invalid'],
  ['ana@example,com', 'invalid'],
  ['ana souza@example.com', 'invalid'],
  [`${'a'.repeat(243)}@example.com`, 'too_long'],
])('validateEmail(%j) is %s', (email, expected) => {
  expect(validateEmail(email)).toBe(expected);
});

it.each([
  ['', 'required'],
  ['😀'.repeat(7), 'too_short'],
  ['a'.repeat(8), null],
  ['ç'.repeat(36), null],
  [`${'ç'.repeat(36)}a`, 'too_long'],
  ['password\0', 'invalid'],
])('validatePassword(%j) is %s', (password, expected) => {
  expect(validatePassword(password)).toBe(expected);
});

it.each([
  ['', null],
  [` ${'😀'.repeat(40)} `, null],
  ['a'.repeat(41), 'too_long'],
])('validateAlias(%j) is %s', (alias, expected) => {
  expect(validateAlias(alias)).toBe(expected);
});

it('requires a display name', () => {
  expect(validateDisplayName(' ')).toBe('required');
});

describe('a verification code', () => {
  it.each(['0123 4567', '0123-4567', 'Your code is 01234567. It lasts 15 minutes.'])(
    'is read from %j',
    (text) => {
      expect(normalizeVerificationCode(text)).toBe('01234567');
    },
  );

  it('is invalid with seven digits', () => {
    expect(validateVerificationCode('0123456')).toBe('invalid');
  });
});

describe('a check-in', () => {
  it('requires an emotion and an intensity', () => {
    expect(validateCheckIn({ emotion: null, intensity: null, note: '' })).toEqual({
      emotion: 'required',
      intensity: 'required',
    });
  });

  it.each([
    [499, {}],
    [500, { note: 'too_long' }],
  ])('with %i letters and an emoji has the errors %j', (letterCount, expected) => {
    const note = `${'a'.repeat(letterCount)}😀`;

    expect(validateCheckIn({ emotion: 'joy', intensity: 1, note })).toEqual(expected);
  });
});
