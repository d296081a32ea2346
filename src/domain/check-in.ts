/** The check-in form's fields, their rules, and the entry they become. */
import { NOTE_MAX_LENGTH } from '@/constants/limits';
import type { CheckIn, Emotion } from '@/types/api';

import { getTimestampDay } from './days';
import { isIntensity } from './emotions';
import { normalizeText } from './text';
import { assertNoFieldErrors, collectFieldErrors, validateOptionalText } from './validation';
import type { FieldErrors, FieldRules } from './validation';

/** A check-in without the fields that only the server assigns. */
export type CheckInContent = Omit<CheckIn, 'id' | 'createdAt'>;

export interface CheckInFields {
  emotion: Emotion | null;
  intensity: number | null;
  note: string;
}

const RULES: FieldRules<CheckInFields> = {
  emotion: ({ emotion }) => (emotion ? null : 'required'),
  intensity: ({ intensity }) => (isIntensity(intensity) ? null : 'required'),
  note: ({ note }) => validateOptionalText(note, NOTE_MAX_LENGTH),
};

export function validateCheckIn(fields: CheckInFields): FieldErrors<CheckInFields> {
  return collectFieldErrors(RULES, fields);
}

/** Throws when `fields` are invalid. The day is the date of `updatedAt`. */
export function buildCheckIn(fields: CheckInFields, updatedAt: string): CheckInContent {
  assertNoFieldErrors(validateCheckIn(fields));
  return {
    day: getTimestampDay(updatedAt),
    emotion: fields.emotion as Emotion,
    intensity: fields.intensity as number,
    note: normalizeText(fields.note),
    updatedAt,
  };
}
