import { useTranslation } from 'react-i18next';

import { getClockTime, getTimestampDay } from '@/domain/days';
import type { ThoughtDraft } from '@/store/thought-draft';

import { useDateFormat } from './use-date-format';
import { useToday } from './use-today';

/** The draft's step and when it was saved, such as "Step 3, saved at 18:40". */
export function useDraftSummary({ step, savedAt }: ThoughtDraft): string {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const day = getTimestampDay(savedAt);
  return day === today
    ? t('thoughts.draft.savedToday', { step, time: getClockTime(savedAt) })
    : t('thoughts.draft.savedEarlier', { step, date: formatDate(day, 'dayMonth') });
}
