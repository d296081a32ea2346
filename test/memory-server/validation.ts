/** Field parsers. Each returns the clean value or throws the reason that the API reports. */
import type { ErrorResponse } from '@/types/api';

import { ApiError } from './messages';
import { formatTimestamp } from './time';

type FieldReason = NonNullable<ErrorResponse['fields']>[string];
type FieldParser<Value> = (value: unknown) => Value;
type FieldParsers = Record<string, FieldParser<unknown>>;
type ParsedFields<Parsers extends FieldParsers> = {
  [Name in keyof Parsers]: ReturnType<Parsers[Name]>;
};

const COMMON_PASSWORDS = ['password', '12345678', '123456789', 'senha123'];
const MAX_PASSWORD_BYTES = 72;

export class FieldError extends Error {
  constructor(readonly reason: FieldReason) {
    super(`The field was refused as ${reason}.`);
  }
}

/** Parses every field of `input`, and reports all invalid fields in one 422. */
export function parseFields<Parsers extends FieldParsers>(
  input: unknown,
  parsers: Parsers,
): ParsedFields<Parsers> {
  const rawValues: Record<string, unknown> = Object(input);
  const values: Record<string, unknown> = {};
  const fields: Record<string, FieldReason> = {};
  for (const [name, parseField] of Object.entries(parsers)) {
    try {
      values[name] = parseField(rawValues[name]);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      fields[name] = error.reason;
    }
  }
  if (Object.keys(fields).length > 0) throw new ApiError('validation_failed', { fields });
  return values as ParsedFields<Parsers>;
}

export function assertValid(value: unknown, isValid: boolean): asserts isValid {
  if (value === undefined) throw new FieldError('required');
  if (!isValid) throw new FieldError('invalid');
}

export function parseString(value: unknown): string {
  // PostgreSQL stores neither NUL nor a lone surrogate.
  assertValid(value, typeof value === 'string' && !/[\0\p{Surrogate}]/u.test(value));
  return value;
}

export function parseOptionalText(value: unknown, maxLength: number): string | null {
  const text = parseString(value ?? '');
  if (text.trim() === '') return null;
  if ([...text].length > maxLength) throw new FieldError('too_long');
  return text;
}

export function parseRequiredText(value: unknown, maxLength: number): string {
  const text = parseOptionalText(value, maxLength);
  if (text === null) throw new FieldError('required');
  return text;
}

/** Returns a name on one line, with single spaces and none around it. */
export function parseLabel(value: unknown): string {
  return parseString(value).trim().replace(/\s+/g, ' ');
}

export function parseAlias(value: unknown): string | null {
  return parseOptionalText(parseLabel(value ?? ''), 40);
}

export function parseVerificationCode(value: unknown): string {
  return parseString(value).replace(/\D/g, '');
}

export function parseMatch(value: unknown, pattern: RegExp): string {
  const text = parseString(value);
  assertValid(text, pattern.test(text));
  return text;
}

export function parseEmail(value: unknown): string {
  return parseMatch(parseString(value).trim().toLowerCase(), /^[^\s@]+@[^\s@]+\.[^\s@]+$/);
}

export function parseNewPassword(value: unknown): string {
  const password = parseString(value);
  if ([...password].length < 8) throw new FieldError('too_short');
  if (Buffer.byteLength(password) > MAX_PASSWORD_BYTES) throw new FieldError('too_long');
  if (COMMON_PASSWORDS.includes(password.toLowerCase())) throw new FieldError('too_common');
  return password;
}

export function parseBoolean(value: unknown): boolean {
  assertValid(value, typeof value === 'boolean');
  return value;
}

export function parseInteger(value: unknown, minimum: number, maximum: number): number {
  assertValid(value, typeof value === 'number');
  assertValid(value, Number.isInteger(value) && value >= minimum && value <= maximum);
  return value;
}

export function parseUuid(value: unknown): string {
  return parseMatch(value, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i).toLowerCase();
}

export function parseDay(value: unknown): string {
  const day = parseMatch(value, /^\d{4}-\d\d-\d\d$/);
  // Date rolls 30 February over to March.
  assertValid(day, new Date(day).toJSON()?.startsWith(day) === true);
  return day;
}

export function parseTimestamp(value: unknown): string {
  const timestamp = parseMatch(value, /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/);
  assertValid(timestamp, !Number.isNaN(Date.parse(timestamp)));
  return formatTimestamp(Date.parse(timestamp), timestamp.replace('Z', '+00:00').slice(-6));
}
