import { screen } from '@testing-library/react-native';

import type { Invitation } from '@/types/api';
import { findHomeTab, openLink, readAndAcceptConsent } from '@test/helpers/access-steps';
import { findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer, type TestUser } from '@test/memory-server';

const INVITER_NAME = 'Dr. Caio Lima';

let server: MemoryServer;
let inviter: TestUser;
let invitation: Invitation;

beforeEach(() => {
  server = createMemoryServer();
  inviter = server.createPsychologist({ displayName: INVITER_NAME });
  invitation = server.createInvitation(inviter);
});

async function launchFromLink(user: TestUser) {
  await renderApp(await createSignedInPhone(server, user), { url: `/invite/${invitation.code}` });
}

function createUnlinkedClient() {
  const client = server.createClient();
  server.sendAs(client, 'POST', `/links/${client.linkId}/end`);
  return client;
}

async function acceptInvitation() {
  await pressButton('Accept invitation');
  await pressButton('Share my journal');
}

function getInvitationStatus() {
  return server.state.invitations.find(({ id }) => id === invitation.id)?.status;
}

test('a psychologist is told that it is for a client, and it stays pending', async () => {
  await launchFromLink(inviter);

  await findHeading('This invitation is for a client');
  await pressButton('Go to my clients');

  expect(await findHomeTab('Clients')).toBeOnTheScreen();
  expect(getInvitationStatus()).toBe('pending');
});

describe('a client without a link', () => {
  test('is asked first, by name and about past entries', async () => {
    await launchFromLink(createUnlinkedClient());

    await pressButton('Accept invitation');

    expect(await findHeading(`Share your journal with ${INVITER_NAME}?`)).toBeOnTheScreen();
    expect(screen.getByText(/including those from before today/)).toBeOnTheScreen();
    expect(getInvitationStatus()).toBe('pending');
  });

  test('accepts with the same account while the app runs', async () => {
    const client = createUnlinkedClient();
    await renderApp(await createSignedInPhone(server, client));
    await findHomeTab('Today');

    await openLink(`/invite/${invitation.code}`);
    await acceptInvitation();
    await pressButton('Open my journal');

    expect(await findHomeTab('Today')).toBeOnTheScreen();
    expect(server.findAccount(client.email)?.careLink).toMatchObject({
      status: 'active',
      psychologistName: INVITER_NAME,
    });
  });

  test('sees the link when the response was lost', async () => {
    await launchFromLink(createUnlinkedClient());
    server.faults.dropResponse({ path: /accept$/ });

    await acceptInvitation();

    expect(await findHeading(`Shared with ${INVITER_NAME}`)).toBeOnTheScreen();
  });

  test('can try again after a failed request', async () => {
    await launchFromLink(createUnlinkedClient());
    server.faults.dropRequest({ path: /accept$/ });

    await acceptInvitation();
    await screen.findByText('Check your internet connection and try again.');
    await pressButton('Share my journal');

    expect(await findHeading(`Shared with ${INVITER_NAME}`)).toBeOnTheScreen();
  });
});

describe('a client with a link', () => {
  test('has to stop sharing before accepting', async () => {
    await launchFromLink(server.createClient());

    await findHeading('You already share your journal');
    await pressButton('Stop sharing');
    await pressDialogButton('Stop sharing');
    await acceptInvitation();

    expect(await findHeading(`Shared with ${INVITER_NAME}`)).toBeOnTheScreen();
  });

  test('who taps their own link again is led to the journal', async () => {
    const client = server.createClient();
    const code = server.state.invitations.find((row) => row.redeemedBy === client.id)?.code;
    await renderApp(await createSignedInPhone(server, client), { url: `/invite/${code}` });

    await findHeading('This invitation was already used');
    await pressButton('Open my journal');

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });
});

describe('a client who owes consent', () => {
  test('reads the new version first, and then finds the invitation', async () => {
    const client = createUnlinkedClient();
    server.publishConsent('2');
    await launchFromLink(client);

    await screen.findByText('Your invitation opens right after this.');
    await readAndAcceptConsent();

    expect(await screen.findByRole('button', { name: 'Accept invitation' })).toBeOnTheScreen();
  });

  test('and has just redeemed goes on to Today', async () => {
    await launchFromLink(server.createClient({ consented: false }));

    await readAndAcceptConsent();

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });
});
