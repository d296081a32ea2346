/** The thought log wizard's fields, their rules, and the entry they become. */
import { THOUGHT_TEXT_MAX_LENGTH } from '@/constants/limits';
import type { Emotion, EmotionRating, ThoughtLog, ThoughtLogInput } from '@/types/api';

import { compareTimestamps, createTimestamp, getTimestampDay } from './days';
import { isIntensity } from './emotions';
import { normalizeText, sanitizeText } from './text';
import {
  assertNoFieldErrors,
  collectFieldErrors,
  validateOptionalText,
  validateRequiredText,
} from './validation';
import type { FieldErrors, FieldReason, FieldRules } from './validation';

/** A thought log without the fields that only the server assigns. */
export type ThoughtLogContent = Omit<ThoughtLog, 'createdAt'>;

export interface ThoughtLogFields {
  occurredAt: string;
  situation: string;
  automaticThought: string;
  /** An intensity is null until the user sets it. */
  emotions: { emotion: Emotion; intensity: number | null }[];
  bodyReactions: string;
  behaviour: string;
  restructured: boolean;
  evidenceFor: string;
  evidenceAgainst: string;
  alternativeReading: string;
  flaggedForSession: boolean;
}

function validateEmotions(emotions: ThoughtLogFields['emotions']): FieldReason | null {
  if (emotions.length === 0) return 'required';
  if (new Set(emotions.map(({ emotion }) => emotion)).size < emotions.length) return 'duplicate';
  return emotions.every(({ intensity }) => isIntensity(intensity)) ? null : 'invalid';
}

const checkRequired = (text: string) => validateRequiredText(text, THOUGHT_TEXT_MAX_LENGTH);
const checkOptional = (text: string) => validateOptionalText(text, THOUGHT_TEXT_MAX_LENGTH);

const CONTENT_RULES: FieldRules<ThoughtLogFields> = {
  situation: (fields) => checkRequired(fields.situation),
  automaticThought: (fields) => checkRequired(fields.automaticThought),
  emotions: (fields) => validateEmotions(fields.emotions),
  bodyReactions: (fields) => checkOptional(fields.bodyReactions),
  behaviour: (fields) => checkOptional(fields.behaviour),
  evidenceFor: (fields) => (fields.restructured ? checkOptional(fields.evidenceFor) : null),
  evidenceAgainst: (fields) => (fields.restructured ? checkOptional(fields.evidenceAgainst) : null),
  alternativeReading: (fields) =>
    fields.restructured ? checkRequired(fields.alternativeReading) : null,
};

const RULES: FieldRules<ThoughtLogFields> = {
  occurredAt: ({ occurredAt }) => (Date.parse(occurredAt) > Date.now() ? 'in_future' : null),
  ...CONTENT_RULES,
};

export function validateThoughtLog(fields: ThoughtLogFields): FieldErrors<ThoughtLogFields> {
  return collectFieldErrors(RULES, fields);
}

export function createEmptyThoughtLogFields(): ThoughtLogFields {
  return {
    occurredAt: createTimestamp(),
    situation: '',
    automaticThought: '',
    emotions: [],
    bodyReactions: '',
    behaviour: '',
    restructured: false,
    evidenceFor: '',
    evidenceAgainst: '',
    alternativeReading: '',
    flaggedForSession: false,
  };
}

export function getThoughtLogFields(thoughtLog: ThoughtLogContent): ThoughtLogFields {
  return {
    occurredAt: thoughtLog.occurredAt,
    situation: thoughtLog.situation,
    automaticThought: thoughtLog.automaticThought,
    emotions: thoughtLog.emotions.map((rating) => ({ ...rating })),
    bodyReactions: thoughtLog.bodyReactions,
    behaviour: thoughtLog.behaviour,
    restructured: thoughtLog.restructured,
    evidenceFor: thoughtLog.evidenceFor ?? '',
    evidenceAgainst: thoughtLog.evidenceAgainst ?? '',
    alternativeReading: thoughtLog.alternativeReading ?? '',
    flaggedForSession: thoughtLog.flaggedForSession,
  };
}

/**
 * Throws when `fields` are invalid. It leaves `occurredAt` to the form and the server, so that a
 * clock that moved back after the form was validated does not prevent the save.
 */
export function buildThoughtLog(
  id: string,
  fields: ThoughtLogFields,
  updatedAt: string,
): ThoughtLogContent {
  assertNoFieldErrors(collectFieldErrors(CONTENT_RULES, fields));
  const normalizeRestructuring = (text: string) =>
    fields.restructured ? normalizeText(text) : null;
  return {
    id,
    day: getTimestampDay(fields.occurredAt),
    occurredAt: fields.occurredAt,
    situation: sanitizeText(fields.situation),
    automaticThought: sanitizeText(fields.automaticThought),
    emotions: fields.emotions.map(
      ({ emotion, intensity }) => ({ emotion, intensity }) as EmotionRating,
    ),
    bodyReactions: normalizeText(fields.bodyReactions) ?? '',
    behaviour: normalizeText(fields.behaviour) ?? '',
    restructured: fields.restructured,
    evidenceFor: normalizeRestructuring(fields.evidenceFor),
    evidenceAgainst: normalizeRestructuring(fields.evidenceAgainst),
    alternativeReading: normalizeRestructuring(fields.alternativeReading),
    flaggedForSession: fields.flaggedForSession,
    updatedAt,
  };
}

/** The request body for `thoughtLog`, without the fields that the server derives or assigns. */
export function getThoughtLogInput(thoughtLog: ThoughtLogContent): ThoughtLogInput {
  const { day, createdAt, ...input }: ThoughtLogContent & Partial<ThoughtLog> = thoughtLog;
  return input;
}

/** Newest first, with the id as a stable tie-breaker. */
export function compareThoughtLogs(first: ThoughtLogContent, second: ThoughtLogContent): number {
  return compareTimestamps(second.occurredAt, first.occurredAt) || (first.id < second.id ? 1 : -1);
}
