/** What the check-in form starts with, and when it holds something that is not saved. */
import type { Emotion } from '@/types/api';

import type { CheckInContent, CheckInFields } from './check-in';
import { isBlank, normalizeText } from './text';

interface Draft {
  day: string;
  fields: CheckInFields;
}

/** The fields of `checkIn`, or empty ones. */
export function getCheckInFields(checkIn: CheckInContent | undefined): CheckInFields {
  return {
    emotion: checkIn?.emotion ?? null,
    intensity: checkIn?.intensity ?? null,
    note: checkIn?.note ?? '',
  };
}

/** An emotion alone takes one tap to choose again, so on a day without a check-in it is no loss. */
export function hasUnsavedFields(
  fields: CheckInFields,
  checkIn: CheckInContent | undefined,
): boolean {
  if (!checkIn) return fields.intensity !== null || !isBlank(fields.note);
  return (
    fields.emotion !== checkIn.emotion ||
    fields.intensity !== checkIn.intensity ||
    normalizeText(fields.note) !== checkIn.note
  );
}

/**
 * `checkIn` is the one of the draft's day, which the draft equals when the process died right after
 * Save. Of an earlier day's draft, only a note is worth bringing back.
 */
export function isDraftRestorable(
  draft: Draft,
  checkIn: CheckInContent | undefined,
  today: string,
): boolean {
  if (!hasUnsavedFields(draft.fields, checkIn)) return false;
  if (draft.day === today) return true;
  return !isBlank(draft.fields.note) && draft.fields.note !== checkIn?.note;
}

interface FormSources {
  today: string;
  checkIn: CheckInContent | undefined;
  draft: Draft | null;
  /** The emotion that was tapped on Today. */
  emotion: Emotion | null;
}

/** An earlier day's intensity is dropped, so that it is never saved as today's report unseen. */
export function getInitialFields({ today, checkIn, draft, emotion }: FormSources): CheckInFields {
  const fields = draft?.fields ?? getCheckInFields(checkIn);
  return {
    emotion: emotion ?? fields.emotion,
    intensity: draft && draft.day !== today ? null : fields.intensity,
    note: fields.note,
  };
}
