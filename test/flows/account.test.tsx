import { screen } from '@testing-library/react-native';

import { findHomeTab } from '@test/helpers/access-steps';
import { fillField, findHeading, pressButton } from '@test/helpers/interactions';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer, type TestUser } from '@test/memory-server';

const NEW_EMAIL = 'ana.nova@example.com';
const NEW_PASSWORD = 'mango tree at dusk';

let server: MemoryServer;

beforeEach(() => {
  server = createMemoryServer();
});

async function openAccount(user: TestUser) {
  await renderApp(await createSignedInPhone(server, user), { url: '/account' });
}

async function submitCode(code: string) {
  await fillField('8-digit code', code);
  await pressButton('Confirm');
}

describe('confirming the e-mail', () => {
  async function requestCodeFromToday() {
    const client = server.createClient({ emailConfirmed: false });
    await renderApp(await createSignedInPhone(server, client));
    await pressButton(/Confirm your e-mail/);
    await pressButton('Send code');
    await findHeading('Check your e-mail');
    return server.getMailedCode(client.email);
  }

  test('with a spaced code removes the prompt from Today', async () => {
    const code = await requestCodeFromToday();

    await submitCode(` ${code.slice(0, 4)} ${code.slice(4)} `);
    await pressButton('Done');

    expect(await findHomeTab('Today')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm your e-mail')).toBeNull();
  });

  test.each([
    ['1234', 'Enter the 8 digits from the message.'],
    ['00000000', 'This code is not right or has expired.'],
  ])('with the code %s names the cause', async (code, expectedMessage) => {
    await requestCodeFromToday();

    await submitCode(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('succeeds when the response was lost', async () => {
    const code = await requestCodeFromToday();
    server.faults.dropResponse({ path: '/account/email/confirm' });

    await submitCode(code);

    expect(await findHeading('E-mail confirmed')).toBeOnTheScreen();
  });
});

describe('changing the e-mail', () => {
  async function submitEmailChange(email: string, password: string) {
    await pressButton('Change e-mail');
    await fillField('New e-mail', email);
    await fillField('Current password', password);
    await pressButton('Send code');
  }

  test('applies only once the new address is confirmed', async () => {
    const client = server.createClient();
    await openAccount(client);

    await submitEmailChange(NEW_EMAIL, client.password);
    await findHeading('Check your e-mail');
    expect(server.findAccount(NEW_EMAIL)).toBeUndefined();
    await submitCode(server.getMailedCode(NEW_EMAIL));
    await pressButton('Done');

    expect(await screen.findByText(NEW_EMAIL)).toBeOnTheScreen();
    expect(server.findAccount(NEW_EMAIL)?.id).toBe(client.id);
  });

  test('is cancelled by entering the current address', async () => {
    const client = server.createClient();
    server.sendAs(client, 'PUT', '/account/email', { email: NEW_EMAIL, password: client.password });
    await openAccount(client);

    await submitEmailChange(client.email, client.password);
    await findHeading('E-mail confirmed');

    expect(server.findAccount(client.email)?.pendingEmail).toBeNull();
  });

  test('does not navigate when the response arrives after Back', async () => {
    const client = server.createClient();
    await openAccount(client);
    const change = server.faults.holdResponse({ path: '/account/email' });
    await submitEmailChange(NEW_EMAIL, client.password);
    await change.arrived;
    await pressButton('Back');

    change.release();

    await screen.findByText('Confirm your new e-mail');
    expect(screen).toHavePathname('/account');
  });

  test('names a wrong password and keeps the address', async () => {
    await openAccount(server.createClient());

    await submitEmailChange(NEW_EMAIL, 'not the password');

    expect(await screen.findByText('This password is not right.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(NEW_EMAIL);
  });

  test('names an address that is taken', async () => {
    const client = server.createClient();
    await openAccount(client);

    await submitEmailChange(client.psychologist.email, client.password);

    expect(await screen.findByText('This e-mail already has an account.')).toBeOnTheScreen();
  });

  test('names the current address', async () => {
    const client = server.createClient();
    await openAccount(client);

    await submitEmailChange(client.email.toUpperCase(), client.password);

    expect(await screen.findByText('This is already your e-mail.')).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitPasswordChange(currentPassword: string, newPassword: string) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save password');
  }

  test('keeps this phone signed in and ends the other sessions', async () => {
    const client = server.createClient();
    await openAccount(client);

    await submitPasswordChange(client.password, NEW_PASSWORD);

    expect(await findHeading('Your account')).toBeOnTheScreen();
    expect(server.state.sessions.filter(({ userId }) => userId === client.id)).toHaveLength(1);
  });

  test('does not navigate when the response arrives after Back', async () => {
    const client = server.createClient();
    await openAccount(client);
    const change = server.faults.holdResponse({ path: '/account/password' });
    await submitPasswordChange(client.password, NEW_PASSWORD);
    await change.arrived;
    await pressButton('Back');

    change.release();

    await screen.findByText('Password changed');
    expect(screen).toHavePathname('/account');
  });

  test('names a wrong current password without signing out', async () => {
    await openAccount(server.createClient());

    await submitPasswordChange('not the password', NEW_PASSWORD);

    expect(await screen.findByText('This password is not right.')).toBeOnTheScreen();
  });

  test('does not advise signing out while the address is unconfirmed', async () => {
    await openAccount(server.createClient({ emailConfirmed: false }));

    await pressButton('Change password');

    expect(await screen.findByText(/Confirm your e-mail before you sign out/)).toBeOnTheScreen();
  });

  test('names a common new password', async () => {
    const client = server.createClient();
    await openAccount(client);

    await submitPasswordChange(client.password, '12345678');

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  });
});

describe('a psychologist’s name', () => {
  async function typeName(name: string) {
    await openAccount(server.createPsychologist());
    await pressButton(/Your name/);
    await fillField('Name', name);
  }

  test('shows on the account screen once saved', async () => {
    await typeName('  Dra. Lúcia Brandão ');

    await pressButton('Save');
    await findHeading('Your account');

    expect(screen.getByText('Dra. Lúcia Brandão')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Enter your name.'],
    ['a'.repeat(81), 'Use up to 80 characters.'],
  ])('%j is refused at its field', async (name, expectedMessage) => {
    await typeName(name);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not dropped without a question', async () => {
    await typeName('Dra. Lúcia');

    await pressButton('Back');

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });
});
