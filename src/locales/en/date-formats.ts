/** Day.js format strings. */
export const dateFormats = {
  weekdayDayMonth: 'dddd, D MMMM',
  weekdayDay: 'ddd D',
  weekday: 'ddd',
  dayMonth: 'D MMMM',
  dayMonthShort: 'D MMM',
  dayMonthYear: 'D MMMM YYYY',
  dayMonthTime: 'D MMMM [at] HH:mm',
  month: 'MMMM',
  monthYear: 'MMMM YYYY',
  time: 'HH:mm',
};
