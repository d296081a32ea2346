import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { CheckInFields } from '@/domain/check-in';
import { getCheckInFields, getInitialFields, hasUnsavedFields } from '@/domain/check-in-form';
import { getToday } from '@/domain/days';
import { discardCheckInDraft, saveCheckInDraft } from '@/store/check-in-draft';
import { selectCheckIn } from '@/store/journal';
import { saveCheckIn } from '@/store/outbox';
import { offerReminderOnce } from '@/store/reminder';
import type { Emotion } from '@/types/api';

import { useCheckInDraft } from './use-check-in-draft';
import { useRequestForm, type RequestForm } from './use-request-form';
import { useAppDispatch, useAppSelector } from './use-store';
import { useToday } from './use-today';

interface CheckInForm extends RequestForm<CheckInFields> {
  fields: CheckInFields;
  /** The day that Save writes to. */
  today: string;
  /** Whether `today` is no longer the day on which the form opened. */
  hasDayChanged: boolean;
  /** The day of the draft that the form brought back, or null. */
  restoredDraftDay: string | null;
  hasUnsavedChanges: boolean;
  isSaved: boolean;
  discardDraft: () => void;
}

// The draft and the offer are extras. A full disk is reported when it fails Save itself.
function ignoreFailure(): void {}

/** The check-in form's state. Each change goes to an encrypted draft until it is saved or dropped. */
export function useCheckInForm(tappedEmotion: Emotion | null): CheckInForm {
  const dispatch = useAppDispatch();
  const today = useToday();
  const checkIn = useAppSelector((state) => selectCheckIn(state, today));
  const draft = useCheckInDraft(today);
  const [openedDay] = useState(today);
  const [restoredDraftDay] = useState(draft?.day ?? null);
  const [isSaved, setIsSaved] = useState(false);

  const requestForm = useRequestForm<CheckInFields>({
    defaultValues: getInitialFields({ today, checkIn, draft, emotion: tappedEmotion }),
    onSubmit: async (values) => {
      // The clock or the zone changed since the last render: the next one names the new day first.
      if (getToday() !== today) return;
      await dispatch(saveCheckIn(values));
      setIsSaved(true);
      dispatch(offerReminderOnce()).catch(ignoreFailure);
    },
  });
  const { form } = requestForm;
  const [emotion, intensity, note] = useWatch({
    control: form.control,
    name: ['emotion', 'intensity', 'note'],
  });
  const fields = { emotion, intensity, note };
  const hasUnsavedChanges = !isSaved && hasUnsavedFields(fields, checkIn);

  useEffect(() => {
    const action = hasUnsavedChanges
      ? saveCheckInDraft({ day: today, fields: { emotion, intensity, note } })
      : discardCheckInDraft();
    dispatch(action).catch(ignoreFailure);
  }, [dispatch, hasUnsavedChanges, today, emotion, intensity, note]);

  // An untouched form follows its day's check-in, which changes at midnight or from another phone.
  const isUntouched = !form.formState.isDirty && !restoredDraftDay && !tappedEmotion;
  const resetUntouchedForm = useEffectEvent(() => {
    if (isUntouched) form.reset(getCheckInFields(checkIn));
  });
  useEffect(() => resetUntouchedForm(), [checkIn?.updatedAt]);

  return {
    ...requestForm,
    fields,
    today,
    hasDayChanged: today !== openedDay,
    restoredDraftDay,
    hasUnsavedChanges,
    isSaved,
    discardDraft: () => void dispatch(discardCheckInDraft()).catch(ignoreFailure),
  };
}
