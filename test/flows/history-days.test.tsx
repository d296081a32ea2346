/** Both roles see the client's own days and clock times, wherever the reading phone is. */
import { screen } from '@testing-library/react-native';

import { withTimeZone } from '@test/helpers/clock';
import {
  createJournal,
  listShares,
  openClientDetail,
  openHistory,
  pressTab,
  showPreviousMonth,
  SPECIAL_TEXT,
  VERBATIM,
  type Journal,
} from '@test/helpers/history-steps';
import { findHeading, pressButton } from '@test/helpers/interactions';

async function openClientCalendar(journal: Journal) {
  await openClientDetail(journal);
  await pressTab('Calendar');
}

const listCellLabels = (monthName: string): string[] =>
  screen
    .getAllByLabelText(new RegExp(`, \\d+ ${monthName}`))
    .map(({ props }) => props.accessibilityLabel);

describe.each([
  { reader: 'the client', timeZone: 'America/Sao_Paulo', openCalendar: openHistory },
  { reader: 'the client', timeZone: 'America/Manaus', openCalendar: openHistory },
  { reader: 'the psychologist', timeZone: 'Asia/Tokyo', openCalendar: openClientCalendar },
])('for $reader in $timeZone', ({ timeZone, openCalendar }) => {
  it('keeps entries of 31 January at 22:30 on that day and in January', () =>
    withTimeZone(timeZone, async () => {
      const journal = createJournal('2027-02-02T12:00:00-03:00');
      const timestamp = '2027-01-31T22:30:00-03:00';
      journal.server.addCheckIn(journal.client, { updatedAt: timestamp, note: SPECIAL_TEXT });
      journal.server.addThoughtLog(journal.client, { occurredAt: timestamp });

      await openCalendar(journal);
      await findHeading('No entries this month');
      await showPreviousMonth();
      await pressButton('Sunday, 31 January: Joy, Moderate, 3 of 5. 1 thought log');

      expect(listShares()).toEqual(['Joy: 1 check-in, 100%']);
      expect(screen.getByText('Check-in · 22:30')).toBeOnTheScreen();
      expect(screen.getByText(SPECIAL_TEXT, VERBATIM)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: '22:30' })).toHaveTextContent(/Team meeting/);
    }));

  it('keeps check-ins from either side of midnight on their two days', () =>
    withTimeZone(timeZone, async () => {
      const journal = createJournal('2027-03-11T00:40:00-03:00');
      const { server, client } = journal;
      server.addCheckIn(client, { updatedAt: '2027-03-10T21:00:00-03:00', emotion: 'anger' });
      server.addCheckIn(client, { updatedAt: '2027-03-11T00:30:00-03:00', emotion: 'sadness' });

      await openCalendar(journal);

      expect(await screen.findByRole('button', { name: /10 March: Anger/ })).toBeEnabled();
      expect(screen.getByRole('button', { name: /11 March: Sadness/ })).toBeEnabled();
      expect(screen.getByText('2 check-ins')).toBeOnTheScreen();
    }));
});

it.each([
  { reader: 'the client', openCalendar: openHistory },
  { reader: 'the psychologist', openCalendar: openClientCalendar },
])(
  'gives $reader 30 distinct cells in a month with a skipped midnight',
  async ({ openCalendar }) => {
    await openCalendar(createJournal('2018-11-30T12:00:00-02:00'));
    await findHeading('No entries this month');

    const labels = listCellLabels('November');

    expect(labels).toHaveLength(30);
    expect(new Set(labels).size).toBe(30);
    expect(labels[3]).toBe('Sunday, 4 November: no check-in');
  },
);
