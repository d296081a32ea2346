import { screen, waitFor } from '@testing-library/react-native';

import type { ClientSummary } from '@/types/api';
import { sendLiveEvent } from '@test/helpers/fake-socket';
import {
  createJournal,
  openClientDetail,
  pressTab,
  type Journal,
} from '@test/helpers/history-steps';
import { findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import { pullToRefresh } from '@test/helpers/psychologist-steps';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';

const ENDED_TITLE = 'This journal is no longer available';

function createConfidentialJournal() {
  const journal = createJournal();
  journal.server.addCheckIn(journal.client, { note: 'confidential note' });
  const log = journal.server.addThoughtLog(journal.client, {
    automaticThought: 'confidential thought',
  });
  return { ...journal, log };
}

function endLink({ server, client }: Journal) {
  server.sendAs(client, 'POST', `/links/${client.linkId}/end`);
}

function countNewEntries({ server, client }: Journal) {
  const { body } = server.sendAs(client.psychologist, 'GET', '/clients');
  return (body as { items: ClientSummary[] }).items[0]?.newEntryCount;
}

async function openThoughtLog(journal: Journal) {
  const app = await openClientDetail(journal);
  await pressButton(/Team meeting/);
  await screen.findByText('confidential thought');
  return app;
}

async function expectJournalRemoved({ store }: Awaited<ReturnType<typeof renderApp>>) {
  await findHeading(ENDED_TITLE);
  expect(screen.queryByText(/confidential/, { includeHiddenElements: true })).toBeNull();
  await waitFor(() => expect(JSON.stringify(store.getState())).not.toContain('confidential'));
}

describe('new entries', () => {
  it('count as viewed once the journal shows, as do those that arrive while it is open', async () => {
    const journal = createConfidentialJournal();
    const { server, client } = journal;
    expect(countNewEntries(journal)).toBe(2);
    await openClientDetail(journal);
    await waitFor(() => expect(countNewEntries(journal)).toBe(0));

    server.addThoughtLog(client, { situation: 'Just now' });
    await sendLiveEvent({ resource: 'journal', clientId: client.id });

    expect(await screen.findByText('Just now')).toBeOnTheScreen();
    await waitFor(() => expect(countNewEntries(journal)).toBe(0));
  });

  it('stay new when the journal does not load', async () => {
    const journal = createConfidentialJournal();
    journal.server.faults.respondWithError('service_unavailable', {
      path: '/history',
      count: Infinity,
    });

    await openClientDetail(journal);
    await findHeading('That did not load');

    expect(countNewEntries(journal)).toBe(2);
  });
});

describe('when the link ends', () => {
  it('removes the journal after the psychologist confirms End link', async () => {
    const app = await openClientDetail(createConfidentialJournal());
    await screen.findByText('confidential note');

    await pressButton('Client options');
    await pressDialogButton(/End link/);
    await pressDialogButton('End link');

    await expectJournalRemoved(app);
  });

  it('removes an open thought log on the live event', async () => {
    const journal = createConfidentialJournal();
    const app = await openThoughtLog(journal);

    endLink(journal);
    await sendLiveEvent({ resource: 'link_ended', clientId: journal.client.id });

    await expectJournalRemoved(app);
  });

  it('removes the journal on the next read, without the socket', async () => {
    const journal = createConfidentialJournal();
    const app = await openThoughtLog(journal);

    endLink(journal);
    await pullToRefresh();

    await expectJournalRemoved(app);
  });

  it('says that a client who deleted the account is not in the list', async () => {
    const { server, client } = createConfidentialJournal();
    await openClientDetail({ server, client });
    await screen.findByText('confidential note');

    server.sendAs(client, 'DELETE', '/account');
    await sendLiveEvent({ resource: 'link_ended', clientId: client.id });

    expect(await findHeading('This client is not in your list')).toBeOnTheScreen();
    expect(screen.queryByText(/confidential/)).toBeNull();
  });

  it('shows the journal again, under the new link, when the client is linked again', async () => {
    const journal = createConfidentialJournal();
    const { server, client } = journal;
    endLink(journal);
    await openClientDetail(journal);
    await findHeading(ENDED_TITLE);

    const { code } = server.createInvitation(client.psychologist, { alias: 'Returned' });
    server.sendAs(client, 'POST', `/invitations/${code}/accept`);
    await sendLiveEvent({ resource: 'clients', clientId: client.id });

    expect(await screen.findByText('confidential note')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Returned' })).toBeOnTheScreen();
    expect(screen.getByText('Linked since 21 January · read-only')).toBeOnTheScreen();
  });
});

it('removes an open thought log that the client deletes', async () => {
  const journal = createConfidentialJournal();
  const { server, client, log } = journal;
  await openThoughtLog(journal);

  server.sendAs(client, 'DELETE', `/thoughtlogs/${log.id}`);
  await sendLiveEvent({ resource: 'journal', clientId: client.id });

  expect(await findHeading('This thought log is gone')).toBeOnTheScreen();
  expect(screen.queryByText('confidential thought')).toBeNull();
});

describe('awaiting consent', () => {
  it('explains that a client who never consented has recorded nothing', async () => {
    const { server } = createJournal();

    await openClientDetail({ server, client: server.createClient({ consented: false }) });

    expect(await findHeading('Awaiting consent')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Summary' })).toBeNull();
  });

  it('keeps the earlier entries readable while a new version waits', async () => {
    const journal = createConfidentialJournal();
    journal.server.publishConsent('2');

    await openClientDetail(journal);

    expect(await screen.findByText('confidential note')).toBeOnTheScreen();
    expect(screen.getByText(/^The consent was updated/)).toBeOnTheScreen();
  });
});

it('writes nothing to the phone’s storage while a client is read', async () => {
  const { server, client } = createConfidentialJournal();
  const phone = await createSignedInPhone(server, client.psychologist);
  const listStoredKeys = () => [
    ...phone.keyValueStore.values.keys(),
    ...phone.secureStore.values.keys(),
  ];
  const keysBeforeReading = listStoredKeys();
  await renderApp(phone, { url: `/client/${client.id}` });

  await screen.findByText('confidential note');
  await pressTab('Calendar');
  await screen.findByText('1 check-in');
  await pressTab('Entries');
  await pressButton(/Team meeting/);
  await screen.findByText('confidential thought');

  expect(listStoredKeys()).toEqual(keysBeforeReading);
  const storedText = JSON.stringify([...phone.keyValueStore.values, ...phone.secureStore.values]);
  expect(storedText).not.toMatch(new RegExp(`confidential|Client A|${client.id}`));
});
