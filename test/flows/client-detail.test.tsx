import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions, FlatList } from 'react-native';

import { addDays } from '@/domain/days';
import { performAction } from '@test/helpers/app-idle';
import { withTimeZone } from '@test/helpers/clock';
import { sendLiveEvent } from '@test/helpers/fake-socket';
import {
  createJournal,
  listShares,
  openClientDetail,
  pressTab,
  SPECIAL_TEXT,
  VERBATIM,
  type Journal,
} from '@test/helpers/history-steps';
import { findHeading, pressButton, pressControl } from '@test/helpers/interactions';
import { pullToRefresh } from '@test/helpers/psychologist-steps';

const listTexts = (pattern: RegExp): string[] =>
  screen.getAllByText(pattern).map(({ props }) => props.children);

describe('Summary', () => {
  it.each([
    { dayCount: 7, firstDay: '2027-01-15' },
    { dayCount: 14, firstDay: '2027-01-08' },
    { dayCount: 30, firstDay: '2026-12-23' },
  ])('covers exactly the last $dayCount days', async ({ dayCount, firstDay }) => {
    const journal = createJournal();
    const { server, client } = journal;
    server.addCheckIn(client, { day: addDays(firstDay, -1), emotion: 'anger', note: 'outside' });
    server.addCheckIn(client, { day: firstDay, emotion: 'sadness', note: 'inside' });
    await openClientDetail(journal);

    await pressControl('radio', `${dayCount} days`);

    expect(await screen.findByText('inside')).toBeOnTheScreen();
    expect(screen.queryByText('outside')).toBeNull();
    expect(listShares()).toEqual(['Sadness: 1 check-in, 100%']);
    expect(screen.getAllByLabelText(/: no check-in$/)).toHaveLength(dayCount - 1);
  });

  it('ends on the client’s today when the psychologist is already a day ahead', () =>
    withTimeZone('Asia/Tokyo', async () => {
      const journal = createJournal('2027-01-31T22:45:00-03:00');
      const occurredAt = '2027-01-31T22:30:00-03:00';
      journal.server.addThoughtLog(journal.client, { occurredAt });

      await openClientDetail(journal);

      expect(await screen.findByText('Today, 22:30')).toBeOnTheScreen();
      expect(screen.getByText('25 Jan to 31 Jan')).toBeOnTheScreen();
    }));

  it('lists the logs marked for the session first, each group newest first', async () => {
    const journal = createJournal();
    for (const day of [16, 17, 18, 19]) {
      journal.server.addThoughtLog(journal.client, {
        situation: `Log ${day}`,
        occurredAt: `2027-01-${day}T10:00:00-03:00`,
        flaggedForSession: day % 2 === 0,
      });
    }

    await openClientDetail(journal);
    await screen.findByText('Log 16');

    expect(listTexts(/^Log \d+$/)).toEqual(['Log 18', 'Log 16', 'Log 19', 'Log 17']);
  });

  it('leads to the earlier entries when the period has none', async () => {
    const journal = createJournal();
    journal.server.addCheckIn(journal.client, { day: '2026-11-10', note: 'long ago' });
    await openClientDetail(journal);

    await pressButton('See all entries');

    expect(await findHeading('10 November 2026')).toBeOnTheScreen();
    expect(screen.getByText('long ago')).toBeOnTheScreen();
  });
});

describe('the chart on a small phone', () => {
  const originalWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: originalWindow })));

  it.each([
    { fontScale: 1, dayCount: 7, columnCount: 7 },
    { fontScale: 1, dayCount: 30, columnCount: 15 },
    { fontScale: 2, dayCount: 7, columnCount: 4 },
    { fontScale: 2, dayCount: 14, columnCount: 7 },
    { fontScale: 2, dayCount: 30, columnCount: 6 },
  ])(
    'wraps $dayCount days into $columnCount columns at font scale $fontScale',
    async ({ fontScale, dayCount, columnCount }) => {
      Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
      const journal = createJournal();
      journal.server.addCheckIn(journal.client, { emotion: 'anger', intensity: 4 });
      await openClientDetail(journal);

      await pressControl('radio', `${dayCount} days`);

      const column = await screen.findByLabelText(/21 January: Anger/);
      expect(column).toHaveStyle({ width: `${100 / columnCount}%` });
      const labels = within(column).getAllByText(/./);
      expect(labels.map(({ props }) => props.maxFontSizeMultiplier)).toEqual([2, 2]);
    },
  );
});

it.each(['Calendar', 'Entries'])(
  'keeps the %s tab mounted when it is selected, for a screen reader’s focus',
  async (name) => {
    await openClientDetail(createJournal());
    const tab = await screen.findByRole('tab', { name });

    fireEvent.press(tab);

    expect(Object.is(await screen.findByRole('tab', { name, selected: true }), tab)).toBe(true);
  },
);

it('shows the client’s text verbatim in the summary, the entries and a full log', async () => {
  const journal = createJournal();
  journal.server.addCheckIn(journal.client, { note: SPECIAL_TEXT });
  journal.server.addThoughtLog(journal.client, { behaviour: SPECIAL_TEXT });
  await openClientDetail(journal);
  expect(await screen.findByText(SPECIAL_TEXT, VERBATIM)).toBeOnTheScreen();

  await pressTab('Entries');
  expect(await screen.findByText(SPECIAL_TEXT, VERBATIM)).toBeOnTheScreen();

  await pressButton(/Team meeting/);
  await findHeading('What I did');
  expect(screen.getByText(SPECIAL_TEXT, VERBATIM)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

describe.each([
  { tab: 'Summary', staleMessage: /could not be updated/ },
  { tab: 'Calendar', staleMessage: /Some entries may be missing/ },
  { tab: 'Entries', staleMessage: /could not be updated/ },
])('$tab', ({ tab, staleMessage }) => {
  const findEntry = () =>
    tab === 'Entries' ? screen.findByText('Anger') : screen.findByLabelText(/21 January: Anger/);

  async function openTab(journal: Journal) {
    await openClientDetail(journal);
    await pressTab(tab);
  }

  it('shows an error whose Retry loads the entries', async () => {
    const journal = createJournal();
    journal.server.addCheckIn(journal.client, { emotion: 'anger' });
    journal.server.faults.dropRequest({ path: /^\/(history|checkins)/, count: Infinity });
    await openTab(journal);
    await findHeading('No connection');

    journal.server.faults.clear();
    await pressButton('Retry');

    expect(await findEntry()).toBeOnTheScreen();
  });

  it('shows a new entry after a pull to refresh', async () => {
    const journal = createJournal();
    await openTab(journal);
    await findHeading(/^No entries/);
    journal.server.addCheckIn(journal.client, { emotion: 'anger' });

    await pullToRefresh();

    expect(await findEntry()).toBeOnTheScreen();
  });

  it('keeps its entries, with a warning, when a refetch fails', async () => {
    const journal = createJournal();
    journal.server.addCheckIn(journal.client, { emotion: 'anger' });
    await openTab(journal);
    await findEntry();
    journal.server.faults.dropRequest({ count: Infinity });

    await pullToRefresh();

    expect(await screen.findByText(staleMessage)).toBeOnTheScreen();
    expect(await findEntry()).toBeOnTheScreen();
  });
});

describe('paging', () => {
  /** Jest has no layout to scroll through, so this reads the rows from the list's props. */
  const getListProps = () => screen.UNSAFE_getAllByType(FlatList).at(-1)?.props;
  const countRows = (): number => getListProps().data?.length ?? 0;

  async function scrollToEnd() {
    await waitFor(() => expect(getListProps().onEndReached).toBeDefined());
    await performAction(() => getListProps().onEndReached());
  }

  async function openLongJournal() {
    const journal = createJournal();
    for (let age = 0; age < 40; age += 1) {
      journal.server.addCheckIn(journal.client, { day: addDays('2027-01-21', -age) });
    }
    journal.server.addThoughtLog(journal.client, { occurredAt: '2026-12-01T10:00:00-03:00' });
    await openClientDetail(journal);
    await pressTab('Entries');
    await waitFor(() => expect(countRows()).toBe(30));
    return journal;
  }

  it('keeps the loaded rows when a page fails, and Retry appends it', async () => {
    const { server } = await openLongJournal();
    server.faults.dropRequest({ path: '/checkins' });
    await scrollToEnd();
    await screen.findByText('The earlier entries did not load.');
    expect(countRows()).toBe(30);

    await pressButton('Retry');

    await screen.findByText('This is the first entry of the journal.');
    expect(countRows()).toBe(41);
  });

  it('keeps the loaded pages when an entry arrives', async () => {
    const { server, client } = await openLongJournal();
    await scrollToEnd();
    await waitFor(() => expect(countRows()).toBe(41));

    server.addThoughtLog(client, { situation: 'Just now' });
    await sendLiveEvent({ resource: 'journal', clientId: client.id });

    expect(await screen.findByText('Just now')).toBeOnTheScreen();
    expect(countRows()).toBe(42);
  });
});
