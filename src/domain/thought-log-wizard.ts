/** The order of the wizard's steps, and the rules for moving through them. Steps count from 1. */
import dayjs from 'dayjs';

import { createTimestamp, getClockTime, getTimestampDay } from './days';
import { isBlank } from './text';
import type { ThoughtLogFields } from './thought-log';

/** The field that each step asks for. */
const STEP_FIELDS = [
  'situation',
  'automaticThought',
  'emotions',
  'bodyReactions',
  'behaviour',
  'restructured',
  'evidenceFor',
  'evidenceAgainst',
  'alternativeReading',
] as const satisfies readonly (keyof ThoughtLogFields)[];

export type StepField = (typeof STEP_FIELDS)[number];
export type TextStepField = Exclude<StepField, 'emotions' | 'restructured'>;

export const FIRST_STEP = 1;
export const GO_FURTHER_STEP = STEP_FIELDS.indexOf('restructured') + 1;
export const LAST_STEP = STEP_FIELDS.length;

export function getStepField(step: number): StepField {
  const field = STEP_FIELDS[step - 1];
  if (!field) throw new RangeError(`step must be ${FIRST_STEP} to ${LAST_STEP}, got ${step}`);
  return field;
}

/** The fields that have to be valid before the user leaves `step` forwards. */
export function listValidatedFields(step: number): (keyof ThoughtLogFields)[] {
  return step === FIRST_STEP ? ['occurredAt', getStepField(step)] : [getStepField(step)];
}

export function findFirstInvalidStep(errors: object): number {
  const isInvalid = (_field: StepField, index: number) =>
    listValidatedFields(index + 1).some((name) => name in errors);
  return Math.max(STEP_FIELDS.findIndex(isInvalid) + 1, FIRST_STEP);
}

export function countSteps({ restructured }: ThoughtLogFields): number {
  return restructured ? LAST_STEP : GO_FURTHER_STEP;
}

export function hasRestructuringText(fields: ThoughtLogFields): boolean {
  return ![fields.evidenceFor, fields.evidenceAgainst, fields.alternativeReading].every(isBlank);
}

/** Whether the user has entered anything that a draft should keep. */
export function hasAnswers(fields: ThoughtLogFields): boolean {
  const texts = [fields.situation, fields.automaticThought, fields.bodyReactions, fields.behaviour];
  return !texts.every(isBlank) || fields.emotions.length > 0 || hasRestructuringText(fields);
}

/** The date that shows the day and clock time of `occurredAt` in this phone's time zone. */
export function getPickerDate(occurredAt: string): Date {
  return dayjs(`${getTimestampDay(occurredAt)}T${getClockTime(occurredAt)}`).toDate();
}

/**
 * Replaces the day or the clock time of `occurredAt` with that of `pickedDate`, in this phone's UTC
 * offset. Confirming the value that was already shown keeps the original offset and seconds.
 */
export function applyPickedDate(
  occurredAt: string,
  mode: 'date' | 'time',
  pickedDate: Date,
): string {
  const pickedTimestamp = createTimestamp(pickedDate);
  const day = getTimestampDay(mode === 'date' ? pickedTimestamp : occurredAt);
  const time = getClockTime(mode === 'time' ? pickedTimestamp : occurredAt);
  if (day === getTimestampDay(occurredAt) && time === getClockTime(occurredAt)) return occurredAt;
  return createTimestamp(dayjs(`${day}T${time}`).toDate());
}
