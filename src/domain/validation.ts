/** Field rules. Each returns the reason a value is invalid, or null; screens translate reasons. */
import {
  ALIAS_MAX_LENGTH,
  DISPLAY_NAME_MAX_LENGTH,
  EMAIL_MAX_LENGTH,
  PASSWORD_MAX_BYTES,
  PASSWORD_MIN_LENGTH,
  VERIFICATION_CODE_LENGTH,
} from '@/constants/limits';

import { countCodePoints, isBlank, sanitizeText } from './text';

/** The server reports the same reasons in `ApiError.fields`. */
export type FieldReason =
  'required' | 'invalid' | 'too_short' | 'too_long' | 'too_common' | 'in_future' | 'duplicate';

export type FieldRules<Fields> = {
  [Name in keyof Fields]?: (fields: Fields) => FieldReason | null;
};
export type FieldErrors<Fields> = { [Name in keyof Fields]?: FieldReason };

export function collectFieldErrors<Fields>(
  rules: FieldRules<Fields>,
  fields: Fields,
): FieldErrors<Fields> {
  const errors: FieldErrors<Fields> = {};
  for (const name in rules) {
    const reason = rules[name]?.(fields);
    if (reason) errors[name] = reason;
  }
  return errors;
}

/** Throws with the names and reasons of the invalid fields, never their values. */
export function assertNoFieldErrors(errors: object): void {
  if (Object.keys(errors).length > 0) throw new Error(`Invalid fields: ${JSON.stringify(errors)}`);
}

export function validateOptionalText(text: string, maxLength: number): FieldReason | null {
  return countCodePoints(sanitizeText(text)) > maxLength ? 'too_long' : null;
}

export function validateRequiredText(text: string, maxLength: number): FieldReason | null {
  return isBlank(text) ? 'required' : validateOptionalText(text, maxLength);
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function validateEmail(email: string): FieldReason | null {
  const address = normalizeEmail(email);
  const isWellFormed = (): boolean => /^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/.test(address);
  return validateRequiredText(address, EMAIL_MAX_LENGTH) ?? (isWellFormed() ? null : 'invalid');
}

/** The rule for a new password. Only the server knows which passwords are too common. */
export function validatePassword(password: string): FieldReason | null {
  if (password === '') return 'required';
  if (sanitizeText(password) !== password) return 'invalid';
  if (countCodePoints(password) < PASSWORD_MIN_LENGTH) return 'too_short';
  return new TextEncoder().encode(password).length > PASSWORD_MAX_BYTES ? 'too_long' : null;
}

/** A label such as an alias or a display name: trimmed, or null when it is blank. */
export function normalizeLabel(label: string): string | null {
  return isBlank(label) ? null : sanitizeText(label).trim();
}

export function validateAlias(alias: string): FieldReason | null {
  return validateOptionalText(alias.trim(), ALIAS_MAX_LENGTH);
}

export function validateDisplayName(displayName: string): FieldReason | null {
  return validateRequiredText(displayName.trim(), DISPLAY_NAME_MAX_LENGTH);
}

/** The digits of a code typed with separators, or pasted with the text around it. */
export function normalizeVerificationCode(text: string): string {
  const digitGroups: string[] = text.match(/\d+/g) ?? [];
  return (
    digitGroups.find((group) => group.length === VERIFICATION_CODE_LENGTH) ?? digitGroups.join('')
  );
}

export function validateVerificationCode(text: string): FieldReason | null {
  if (isBlank(text)) return 'required';
  return normalizeVerificationCode(text).length === VERIFICATION_CODE_LENGTH ? null : 'invalid';
}
