import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyClockCorrection,
  discardEntry,
  previewClockCorrection,
  retryEntry,
  saveThoughtLogAsNew,
  type ClockCorrection,
} from '@/store/outbox';

import { useDateFormat } from './use-date-format';
import { useRequest } from './use-request';
import { useAppDispatch } from './use-store';
import { useToast } from './use-toast';

export interface RefusalCallbacks {
  /** A log that was deleted elsewhere now lives under `id`. */
  onSavedAsNew?: (id: string) => void;
  onDiscarded?: () => void;
}

type Confirmation = { type: 'discard' } | { type: 'correction'; correction: ClockCorrection };

interface RefusalActions {
  /** The question that is waiting for the user's answer. */
  confirmation: Confirmation | null;
  isBusy: boolean;
  /** Set when the phone could not store the last action. The entry is unchanged. */
  errorMessage: string | undefined;
  retrySending: () => void;
  saveAsNew: () => void;
  requestDiscard: () => void;
  confirmDiscard: () => void;
  requestCorrection: () => void;
  confirmCorrection: (day: string) => void;
  cancelConfirmation: () => void;
}

/** What the user can do about the refused outbox item `outboxKey`. */
export function useRefusalActions(
  outboxKey: string,
  { onSavedAsNew, onDiscarded }: RefusalCallbacks,
): RefusalActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const formatDate = useDateFormat();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const { runRequest, isRunning, error, clearError } = useRequest();

  return {
    confirmation,
    isBusy: isRunning,
    errorMessage: error ? t('sync.actionFailed') : undefined,
    retrySending: () => void runRequest(() => dispatch(retryEntry(outboxKey))),
    saveAsNew: () =>
      void runRequest(async () => {
        const id = await dispatch(saveThoughtLogAsNew(outboxKey));
        if (!id) return;
        showToast(t('sync.refusal.savedAsNew'));
        onSavedAsNew?.(id);
      }),
    requestDiscard: () => setConfirmation({ type: 'discard' }),
    confirmDiscard: () =>
      void runRequest(async () => {
        await dispatch(discardEntry(outboxKey));
        setConfirmation(null);
        showToast(t('sync.discard.done'));
        onDiscarded?.();
      }),
    requestCorrection: () =>
      void runRequest(async () => {
        const correction = await dispatch(previewClockCorrection(outboxKey));
        if (correction) setConfirmation({ type: 'correction', correction });
      }),
    confirmCorrection: (day) =>
      void runRequest(async () => {
        await dispatch(applyClockCorrection(outboxKey));
        setConfirmation(null);
        showToast(t('sync.correction.done', { date: formatDate(day, 'dayMonth') }));
      }),
    cancelConfirmation: () => {
      clearError();
      setConfirmation(null);
    },
  };
}
