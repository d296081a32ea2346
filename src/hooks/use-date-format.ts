import dayjs from 'dayjs';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { dateFormats } from '@/locales/en/date-formats';

export type DateFormat = keyof typeof dateFormats;

/**
 * Formats a day (`YYYY-MM-DD`), a month (`YYYY-MM`) or an instant in the app's language.
 * An instant shows in the phone's time zone, so pass an entry's `day`, never its timestamp.
 */
export function useDateFormat(): (date: string | Date, format: DateFormat) => string {
  const { t, i18n } = useTranslation();
  const locale = i18n.language.toLowerCase();
  return useCallback(
    (date, format) => {
      const text = dayjs(date)
        .locale(locale)
        .format(t(`dateFormats.${format}`));
      // Portuguese weekday and month names are lower case, but these formats start a line.
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    [locale, t],
  );
}
