import type { dateFormats as english } from '../en/date-formats';

export const dateFormats: typeof english = {
  weekdayDayMonth: 'dddd, D [de] MMMM',
  weekdayDay: 'ddd D',
  weekday: 'ddd',
  dayMonth: 'D [de] MMMM',
  dayMonthShort: 'D [de] MMM',
  dayMonthYear: 'D [de] MMMM [de] YYYY',
  dayMonthTime: 'D [de] MMMM [às] HH:mm',
  month: 'MMMM',
  monthYear: 'MMMM [de] YYYY',
  time: 'HH:mm',
};
