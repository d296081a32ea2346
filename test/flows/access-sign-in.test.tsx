import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { findHomeTab, submitSignIn } from '@test/helpers/access-steps';
import { fillField, findHeading, pressButton } from '@test/helpers/interactions';
import { createPhone, createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer } from '@test/memory-server';

const NEW_PASSWORD = 'mango tree at dusk';

let server: MemoryServer;

beforeEach(() => {
  server = createMemoryServer();
});

async function openSignIn() {
  await renderApp(await createPhone(server), { url: '/sign-in' });
}

describe('sign-in', () => {
  test('takes a psychologist from Welcome to the client list', async () => {
    const psychologist = server.createPsychologist();
    await renderApp(await createPhone(server));

    await pressButton('Professional sign-in');
    await submitSignIn(psychologist);

    expect(await findHomeTab('Clients')).toBeOnTheScreen();
  });

  test('takes a client to Today, whatever the case and spaces of the e-mail', async () => {
    const client = server.createClient();
    await renderApp(await createPhone(server));

    await pressButton('Already have an account? Sign in');
    await submitSignIn({ ...client, email: ` ${client.email.toUpperCase()} ` });

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });

  test('names each invalid field and sends nothing', async () => {
    await openSignIn();

    await submitSignIn({ email: 'ana@', password: '' });

    expect(await screen.findByText(/does not look like an e-mail/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test('keeps the text after a wrong password, and drops the message on the next edit', async () => {
    const { email } = server.createClient();
    await openSignIn();

    await submitSignIn({ email, password: 'not the password' });
    const message = await screen.findByText('The e-mail or password is not right.');
    await fillField('Password', 'another try');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
    expect(message).not.toBeOnTheScreen();
  });

  test('sends one request for a tap and the return key together', async () => {
    await openSignIn();
    const { email, password } = server.createClient();
    await fillField('E-mail', email);
    await fillField('Password', password);

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await findHomeTab('Today');

    expect(server.requests.filter(({ url }) => url === '/auth/login')).toHaveLength(1);
  });

  test('shows the password on request', async () => {
    await openSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('after a 401', () => {
  async function launchWithExpiredSession() {
    const client = server.createClient();
    const phone = await createSignedInPhone(server, client);
    server.expireSessions(client);
    await renderApp(phone);
    await screen.findByText('You were signed out');
    return client;
  }

  test('explains it and asks only for the password', async () => {
    const client = await launchWithExpiredSession();

    await fillField('Password', client.password);
    await pressButton('Sign in');

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });

  test('Back leads to Welcome', async () => {
    await launchWithExpiredSession();

    await pressButton('Back');

    expect(await findHeading('For the days between sessions')).toBeOnTheScreen();
  });
});

test('Welcome confirms that the account was deleted', async () => {
  const client = server.createClient();
  const phone = await createSignedInPhone(server, client);
  server.sendAs(client, 'DELETE', '/account');

  await renderApp(phone);

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});

describe('a forgotten password', () => {
  async function requestCode(email: string) {
    await openSignIn();
    await fillField('E-mail', email);
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    await findHeading('Check your e-mail');
  }

  async function submitReset(code: string, password: string) {
    await fillField('8-digit code', code);
    await fillField('New password', password);
    await pressButton('Save and sign in');
  }

  test('is replaced with a code pasted with the text around it', async () => {
    const { email } = server.createClient();
    await requestCode(email);

    await submitReset(`Code: ${server.getMailedCode(email)}. Valid for 15 minutes`, NEW_PASSWORD);

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });

  test('a code from before a restart still works', async () => {
    const { email } = server.createClient();
    server.handleRequest({
      method: 'POST',
      url: '/auth/password-reset',
      headers: {},
      body: { email },
    });
    const code = server.getMailedCode(email);
    await renderApp(await createPhone(server), { url: '/reset-password' });

    await fillField('E-mail', email);
    await pressButton('I already have a code');
    await submitReset(code, NEW_PASSWORD);

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });

  test('a wrong code is named and the new password stays', async () => {
    await requestCode(server.createClient().email);

    await submitReset('0000 0000', NEW_PASSWORD);

    expect(await screen.findByText('This code is not right or has expired.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('an unknown address gets the same screen, which says whom to ask', async () => {
    await requestCode('nobody@example.com');

    expect(screen.getByText(/ask your psychologist or your clinic/)).toBeOnTheScreen();
  });

  test('a new code can be requested', async () => {
    await requestCode(server.createClient().email);

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');

    expect(server.state.mails).toHaveLength(2);
  });

  test('requesting a new code closes the keyboard, which would cover the toast', async () => {
    await requestCode(server.createClient().email);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('returns to the sign-in form when only the automatic sign-in fails', async () => {
    const { email } = server.createClient();
    await requestCode(email);
    server.faults.dropRequest({ path: '/auth/login' });

    await submitReset(server.getMailedCode(email), NEW_PASSWORD);
    await findHeading('Welcome back');
    await submitSignIn({ email, password: NEW_PASSWORD });

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });
});
