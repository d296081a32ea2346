import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectResumeCount } from '@/store/connectivity';
import {
  changeReminderTime,
  disableReminder,
  enableReminder,
  refreshReminder,
  selectReminderSetting,
  selectReminderStatus,
  type ReminderStatus,
  type ReminderText,
} from '@/store/reminder';

import { useAdapters } from './use-adapters';
import { useRequest } from './use-request';
import { useAppDispatch, useAppSelector } from './use-store';
import { useToast } from './use-toast';

interface ReminderControls {
  status: ReminderStatus;
  /** `HH:mm`. */
  time: string;
  isBusy: boolean;
  errorMessage: string | undefined;
  turnOn: (time: string) => void;
  turnOff: () => void;
  changeTime: (time: string) => void;
}

function useReminderText(): ReminderText {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      channelName: t('reminder.notification.channelName'),
      title: t('reminder.notification.title'),
      body: t('reminder.notification.body'),
    }),
    [t],
  );
}

export function useReminderControls(): ReminderControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const text = useReminderText();
  const status = useAppSelector(selectReminderStatus);
  const { time } = useAppSelector(selectReminderSetting);
  const { runRequest, isRunning, error } = useRequest();

  return {
    status,
    time,
    isBusy: isRunning,
    errorMessage: error ? t('reminder.failed') : undefined,
    turnOn: (newTime) =>
      void runRequest(async () => {
        const isEnabled = await dispatch(enableReminder(newTime, text));
        if (isEnabled) showToast(t('reminder.enabled', { time: newTime }));
      }),
    turnOff: () => void runRequest(() => dispatch(disableReminder(text))),
    changeTime: (newTime) => void runRequest(() => dispatch(changeReminderTime(newTime, text))),
  };
}

/**
 * Keeps the reminder scheduled and opens the check-in form when it is tapped. It belongs inside
 * the client's guard: the scheduler then holds a tap until sign-in and consent are done.
 */
export function useReminderLifecycle(): void {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { reminderScheduler } = useAdapters();
  const text = useReminderText();
  const resumeCount = useAppSelector(selectResumeCount);

  useEffect(() => {
    // After a failure the earlier schedule stays, and the next return to the app tries again.
    dispatch(refreshReminder(text)).catch(() => undefined);
  }, [dispatch, text, resumeCount]);

  useEffect(
    () => reminderScheduler.subscribeToTaps(() => router.navigate('/check-in')),
    [reminderScheduler, router],
  );
}
