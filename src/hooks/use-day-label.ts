import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useDateFormat, type DateFormat } from './use-date-format';

/**
 * Names a day relative to `today`: "Today", "Yesterday", or the date in `format`.
 * A date of another year gains the year, unless `format` leaves the month to a heading.
 */
export function useDayLabel(today: string): (day: string, format: DateFormat) => string {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const yesterday = dayjs(today).subtract(1, 'day');

  return (day, format) => {
    if (day === today) return t('common.today');
    if (yesterday.isSame(day, 'day')) return t('common.yesterday');
    const needsYear = format !== 'weekdayDay' && !dayjs(today).isSame(day, 'year');
    return formatDate(day, needsYear ? 'dayMonthYear' : format);
  };
}
