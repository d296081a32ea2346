import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import type { Invitation } from '@/types/api';
import {
  findHomeTab,
  openLink,
  readAndAcceptConsent,
  submitSignIn,
} from '@test/helpers/access-steps';
import { setNetworkState } from '@test/helpers/device-events';
import { fillField, findHeading, pressButton } from '@test/helpers/interactions';
import { createPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer, type TestUser } from '@test/memory-server';

jest.mock('expo-clipboard');

const EMAIL = 'ana@example.com';
const PASSWORD = 'mango tree at dusk';
const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

let server: MemoryServer;
let psychologist: TestUser;
let invitation: Invitation;

beforeEach(() => {
  server = createMemoryServer();
  psychologist = server.createPsychologist({ displayName: 'Dr. Caio Lima' });
  invitation = server.createInvitation(psychologist);
});

async function launchAt(url: string) {
  return renderApp(await createPhone(server), { url });
}

function launchFromLink() {
  return launchAt(`/invite/${invitation.code}`);
}

async function fillRedeemForm(email = EMAIL, password = PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Create my sign-in');
}

async function submitRedeemForm(email = EMAIL, password = PASSWORD) {
  await fillRedeemForm(email, password);
  await pressButton('Yes, it is right');
}

describe('the paste screen', () => {
  test('finds the link in a chat message and leads to Today with no way back', async () => {
    const app = await launchAt('/');

    await pressButton('I have an invitation');
    await fillField('Invitation link or code', `Oi, Ana! Segue:\n ${invitation.url}. Até terça`);
    await pressButton('Continue');
    await submitRedeemForm();
    await readAndAcceptConsent();

    expect(await findHomeTab('Today')).toBeOnTheScreen();
    expect(app.getRouterState()?.routes[0]?.state?.routes).toMatchObject([{ name: '(client)' }]);
  });

  test('Paste opens the invitation on the clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(`  ${invitation.code}\n`);
    await launchAt('/invite');

    await pressButton('Paste');

    expect(await screen.findByText('Dr. Caio Lima')).toBeOnTheScreen();
  });

  test.each([
    ['', /nothing to paste/],
    ['See you on Tuesday', /no invitation in this text/],
  ])('Paste of %j names the cause', async (text, expectedMessage) => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue(text);
    await launchAt('/invite');

    await pressButton('Paste');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  test('while the app runs shows who invites and the age limit', async () => {
    await launchAt('/');

    await openLink(`/invite/${invitation.code}`);

    expect(await screen.findByText('Dr. Caio Lima')).toBeOnTheScreen();
    expect(screen.getByText(/aged 18 or older/)).toBeOnTheScreen();
  });

  test('that was revoked leads to pasting another', async () => {
    server.sendAs(psychologist, 'DELETE', `/invitations/${invitation.id}`);
    await launchFromLink();

    await findHeading('This invitation is not valid');
    await pressButton('Paste another invitation');

    expect(await findHeading('Paste your invitation')).toBeOnTheScreen();
  });

  test('that was cut short spends no guess at the server', async () => {
    await launchAt(`/invite/${invitation.code.slice(0, 20)}`);

    expect(await findHeading('This invitation is not valid')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('that was used leads through sign-in to the account', async () => {
    const credentials = { email: EMAIL, password: PASSWORD };
    const url = `/invitations/${invitation.code}/redeem`;
    server.handleRequest({ method: 'POST', url, headers: {}, body: credentials });
    await launchFromLink();

    await findHeading('This invitation was already used');
    await pressButton('Sign in');
    await submitSignIn(credentials);

    expect(await findHeading('Before you begin')).toBeOnTheScreen();
  });

  test.each([
    ['No connection', () => server.faults.dropRequest()],
    ['Too many attempts', () => server.faults.respondWithError('rate_limited')],
    ['That did not load', () => server.faults.respondWithError('service_unavailable')],
  ])('says "%s" and works on Retry', async (title, injectFault) => {
    injectFault();
    await launchFromLink();

    await findHeading(title);
    await pressButton('Retry');

    expect(await findHeading('You have been invited')).toBeOnTheScreen();
  });
});

describe('creating the sign-in', () => {
  test('shows the address back, and lets it be corrected, before any account exists', async () => {
    await launchFromLink();

    await fillRedeemForm(' Ana@Exmaple.com ');
    await screen.findByText('ana@exmaple.com');
    await pressButton('Correct it');
    await submitRedeemForm();
    await findHeading('Before you begin');

    expect(server.findAccount('ana@exmaple.com')).toBeUndefined();
    expect(server.findAccount(EMAIL)).toBeDefined();
  });

  test.each([
    ['seven77', 'Use at least 8 characters.'],
    ['ç'.repeat(37), /too long/],
  ])('refuses the password %s at its field', async (password, expectedMessage) => {
    await launchFromLink();

    await fillRedeemForm(EMAIL, password);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows the server’s refusal of a common password at its field', async () => {
    await launchFromLink();

    await submitRedeemForm(EMAIL, '12345678');

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  });

  test('says so when the invitation expired while the form was open', async () => {
    await launchFromLink();
    await findHeading('You have been invited');
    server.advanceClock(EIGHT_DAYS_MS);

    await submitRedeemForm();

    expect(await findHeading('This invitation has expired')).toBeOnTheScreen();
    expect(server.findAccount(EMAIL)).toBeUndefined();
  });

  test('Retry returns the account after a lost response and a reconnection', async () => {
    await launchFromLink();
    server.faults.dropResponse({ method: 'POST', path: /redeem$/ });
    await submitRedeemForm();
    await screen.findByText('Check your internet connection and try again.');

    await setNetworkState(false);
    await setNetworkState(true);
    // The lookup runs again, and now finds the code used.
    await waitFor(() =>
      expect(server.requests.filter(({ method }) => method === 'GET')).toHaveLength(2),
    );
    await pressButton('Retry');

    expect(await findHeading('Before you begin')).toBeOnTheScreen();
  });

  test('a taken e-mail can be replaced with another', async () => {
    await launchFromLink();

    await submitRedeemForm(psychologist.email);
    await screen.findByText(/already has an account/);
    await submitRedeemForm();

    expect(await findHeading('Before you begin')).toBeOnTheScreen();
  });

  test('a taken e-mail leads through sign-in back to the invitation', async () => {
    const client = server.createClient();
    server.sendAs(client, 'POST', `/links/${client.linkId}/end`);
    await launchAt('/');
    await openLink(`/invite/${invitation.code}`);

    await submitRedeemForm(client.email);
    await pressButton('Sign in with this e-mail');
    await findHeading('Welcome back');
    await fillField('Password', client.password);
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Accept invitation' })).toBeOnTheScreen();
  });
});
