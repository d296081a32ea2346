import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { completeCheckIn } from '@test/helpers/check-in-steps';
import { setAppState, setNetworkState } from '@test/helpers/device-events';
import {
  createJournal,
  listShares,
  openHistory,
  pressTab,
  showPreviousMonth,
} from '@test/helpers/history-steps';
import { findHeading, pressButton } from '@test/helpers/interactions';
import { pullToRefresh } from '@test/helpers/psychologist-steps';
import { setClock } from '@test/helpers/render-app';

const EMPTY_TITLE = 'No entries this month';

describe('months', () => {
  it('goes back across a year, returns, and never goes past the current month', async () => {
    await openHistory(createJournal());

    await showPreviousMonth(2);
    await findHeading('November 2026');
    await pressButton('Next month');
    await findHeading('December 2026');
    await pressButton('Back to this month');

    expect(await findHeading('January 2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('announces each change of month', async () => {
    const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await openHistory(createJournal());

    await pressButton('Previous month');
    await pressButton('Next month');

    expect(announceMessage.mock.calls).toEqual([['December 2026'], ['January 2027']]);
  });

  it('follows midnight into a new month', async () => {
    await openHistory(createJournal('2027-01-31T23:50:00-03:00'));
    await findHeading(EMPTY_TITLE);

    await setAppState('background');
    setClock('2027-02-01T00:05:00-03:00');
    await setAppState('active');

    expect(await screen.findByLabelText('Monday, 1 February: no check-in. Today')).toBeEnabled();
  });

  it('shows what another phone saved after a pull to refresh', async () => {
    const journal = createJournal();
    await openHistory(journal);
    await findHeading(EMPTY_TITLE);
    journal.server.addCheckIn(journal.client, { day: '2027-01-20' });

    await pullToRefresh();

    expect(await screen.findByLabelText('Joy: 1 check-in, 100%')).toBeOnTheScreen();
  });

  it('does not call a month with only thought logs empty', async () => {
    const journal = createJournal();
    journal.server.addThoughtLog(journal.client);

    await openHistory(journal);

    expect(await screen.findByText(/^No check-ins this month/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });
});

describe('a tapped day', () => {
  it('shows only its own entries, and opens a thought log', async () => {
    const journal = createJournal();
    const { server, client } = journal;
    server.addCheckIn(client, { day: '2027-01-19', note: 'another day' });
    server.addCheckIn(client, { day: '2027-01-20', note: 'slept well' });
    server.addThoughtLog(client, { occurredAt: '2027-01-20T14:20:00-03:00' });
    await openHistory(journal);

    await pressButton(/^Wednesday, 20 January: Joy/);

    expect(screen.getByText('slept well')).toBeOnTheScreen();
    expect(screen.queryByText('another day')).toBeNull();
    await pressButton(/Team meeting/);
    expect(await screen.findByText('They will think I am not prepared')).toBeOnTheScreen();
  });

  it.each(['Close this day', 'Previous month'])('closes on "%s"', async (buttonName) => {
    await openHistory(createJournal());
    await pressButton('Tuesday, 5 January: no check-in');
    await screen.findByText('No entries on this day.');

    await pressButton(buttonName);

    expect(screen.queryByRole('heading', { name: 'Tuesday, 5 January' })).toBeNull();
  });
});

describe('a month that has not loaded', () => {
  async function openLoadedHistory() {
    const journal = createJournal();
    journal.server.addCheckIn(journal.client, { day: '2026-08-10' });
    await openHistory(journal);
    await findHeading(EMPTY_TITLE);
    return journal.server;
  }

  it('shows a skeleton, and claims nothing about its days', async () => {
    const server = await openLoadedHistory();
    server.faults.holdRequest({ path: '/history', count: Infinity });

    await showPreviousMonth(5);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/no check-in/)).toBeNull();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    server.faults.clear();
    expect(await screen.findByLabelText('Joy: 1 check-in, 100%')).toBeOnTheScreen();
  });

  it('shows an error whose Retry loads it', async () => {
    const server = await openLoadedHistory();
    server.faults.respondWithError('service_unavailable', { path: '/history', count: Infinity });
    await showPreviousMonth(5);
    await findHeading('That did not load');

    server.faults.clear();
    await pressButton('Retry');

    expect(await screen.findByLabelText('Joy: 1 check-in, 100%')).toBeOnTheScreen();
  });

  it('says that it is not on the phone, and loads on reconnection', async () => {
    const server = await openLoadedHistory();
    server.faults.dropRequest({ count: Infinity });
    await setNetworkState(false);

    await showPreviousMonth(5);

    await findHeading('This month is not on this phone');
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
    server.faults.clear();
    await setNetworkState(true);
    expect(await screen.findByLabelText('Joy: 1 check-in, 100%')).toBeOnTheScreen();
  });
});

describe('a check-in that is not sent yet', () => {
  async function checkInAndReturn() {
    await pressTab('Today');
    await completeCheckIn({ emotion: 'Anxiety', intensity: 4 });
    await pressTab('History');
  }

  it('fills its cell, counts in the distribution and is marked as pending', async () => {
    const journal = createJournal();
    journal.server.addCheckIn(journal.client, { day: '2027-01-20' });
    await openHistory(journal);
    await screen.findByLabelText('Joy: 1 check-in, 100%');
    journal.server.faults.dropRequest({ count: Infinity });

    await checkInAndReturn();
    await pressButton('Thursday, 21 January: Anxiety, Strong, 4 of 5. Today');

    expect(listShares()).toEqual(['Joy: 1 check-in, 50%', 'Anxiety: 1 check-in, 50%']);
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  it('shows without a distribution when the rest of its month is not on the phone', async () => {
    const journal = createJournal();
    journal.server.faults.dropRequest({ path: /^\/(history|checkins)/, count: Infinity });
    await openHistory(journal);

    await checkInAndReturn();

    expect(await screen.findByText(/^Only part of this month/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /21 January: Anxiety/ })).toBeOnTheScreen();
    expect(listShares()).toEqual([]);
  });
});
