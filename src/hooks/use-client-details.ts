import { useTranslation } from 'react-i18next';

import { addDays, createTimestamp, getTimestampDay } from '@/domain/days';
import type { ClientSummary } from '@/types/api';

import { useClientToday } from './use-client-today';
import { useDateFormat } from './use-date-format';

/** The lines under a client's name. Check-in days are relative to the client's own day. */
export function useClientDetails(client: ClientSummary): string[] {
  const { t } = useTranslation();
  const today = useClientToday(client);
  const formatDate = useDateFormat();
  const { alias, lastCheckInDay, awaitingConsent, createdAt, endedAt } = client;

  const formatDay = (day: string): string =>
    formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'dayMonthShort' : 'dayMonthYear');
  const formatInstant = (timestamp: string): string =>
    formatDay(getTimestampDay(createTimestamp(new Date(timestamp))));

  function describeCheckIn(day: string): string {
    if (day === today) return t('clients.row.checkInToday');
    if (day === addDays(today, -1)) return t('clients.row.checkInYesterday');
    return t('clients.row.checkInOn', { date: formatDay(day) });
  }

  if (endedAt) return [t('clients.row.endedOn', { date: formatInstant(endedAt) })];

  const lines = [];
  if (lastCheckInDay) lines.push(describeCheckIn(lastCheckInDay));
  if (awaitingConsent) lines.push(t('clients.row.awaitingConsent'));
  if (lines.length === 0) lines.push(t('clients.row.noCheckIns'));
  // A code tells clients apart, but only the date says who this is.
  if (!alias) lines.push(t('clients.row.linkedOn', { date: formatInstant(createdAt) }));
  return lines;
}
