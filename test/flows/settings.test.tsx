import { fireEvent, screen } from '@testing-library/react-native';

import { selectAccessLevel } from '@/store/session';
import { completeCheckIn, createClientPhone, launchToday } from '@test/helpers/check-in-steps';
import { fillField, findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer } from '@test/memory-server';

jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { expoConfig: { version: '4.5.6', scheme: 'entretempo' } },
  };
});

async function launchAt(url: string) {
  const context = await createClientPhone();
  return { ...context, app: await renderApp(context.phone, { url }) };
}

function findWelcome() {
  return screen.findByRole('button', { name: 'I have an invitation' });
}

async function submitDeletion(word: string) {
  await pressButton('Continue');
  await fillField('Type DELETE to confirm', word);
  await pressButton('Delete my account');
}

describe('Linked professional', () => {
  it('ends the link, then offers a new invitation', async () => {
    const { server, client } = await launchAt('/settings');
    await pressButton(/Dra. Helena Prado/);

    await pressButton('Stop sharing');
    await pressDialogButton('Stop sharing');

    await screen.findByRole('button', { name: 'Enter an invitation' });
    expect(server.findAccount(client.email)?.careLink?.status).toBe('ended');
  });

  it('keeps the link and says why when the request fails', async () => {
    const { server, client } = await launchAt('/professional');
    server.faults.dropRequest({ path: /\/end$/ });

    await pressButton('Stop sharing');
    await pressDialogButton('Stop sharing');

    await screen.findByText('Check your internet connection and try again.');
    expect(server.findAccount(client.email)?.careLink?.status).toBe('active');
  });
});

describe('Your consent', () => {
  it('shows the text, version and date of each accepted version', async () => {
    const { server, client, phone } = await createClientPhone();
    server.publishConsent('2', 'The second text');
    server.sendAs(client, 'POST', '/consents', { version: '2' });
    server.publishConsent('3', 'The third text');
    server.sendAs(client, 'POST', '/consents', { version: '3' });
    await renderApp(phone, { url: '/my-consent' });
    await screen.findByText('The third text');

    await pressButton(/Version 2/);

    await screen.findByText('The second text');
    expect(screen.getByText('Accepted on 1 December 2026 at 12:00')).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    const { server, phone } = await createClientPhone();
    server.faults.dropRequest({ path: '/consents' });
    await renderApp(phone, { url: '/my-consent' });

    await pressButton('Retry');

    await findHeading('How to withdraw');
  });
});

describe('Sign out', () => {
  it('warns about an unsent entry, and works offline', async () => {
    const { server, phone } = await launchToday();
    server.faults.dropRequest({ count: Infinity });
    await completeCheckIn();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    phone.reminderScheduler.cancelReminder.mockClear();

    await pressButton('Sign out');
    await screen.findByText(/1 entry is not sent yet/);
    await pressButton('Sign out anyway');

    await findWelcome();
    expect(phone.reminderScheduler.cancelReminder).toHaveBeenCalled();
  });

  it('signs a psychologist out', async () => {
    const server = createMemoryServer();
    const phone = await createSignedInPhone(server, server.createPsychologist());
    await renderApp(phone, { url: '/profile' });

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    await findWelcome();
  });
});

describe('Delete account', () => {
  it.each(['DELETE', ' excluir '])('accepts "%s"', async (word) => {
    const { server, client } = await launchAt('/my-data/delete');

    await submitDeletion(word);

    await findWelcome();
    expect(server.findAccount(client.email)).toBeUndefined();
  });

  it('refuses any other word', async () => {
    const { server, client } = await launchAt('/my-data/delete');

    await submitDeletion('DELET');

    await screen.findByText('Type the word DELETE to go on.');
    expect(server.findAccount(client.email)).toBeDefined();
  });

  it('keeps everything after a failure, and deletes on Retry', async () => {
    const { server, client, app } = await launchAt('/my-data/delete');
    server.faults.respondWithError('service_unavailable', { method: 'DELETE' });

    await submitDeletion('DELETE');

    await screen.findByText(/The deletion was not confirmed/);
    expect(selectAccessLevel(app.store.getState())).toBe('client');
    await pressButton('Retry');
    await findWelcome();
    expect(server.findAccount(client.email)).toBeUndefined();
  });

  it('works for a client who owes a newer consent', async () => {
    const { server, client, phone } = await createClientPhone();
    server.publishConsent('2');
    await renderApp(phone);

    await pressButton('Delete account');
    await submitDeletion('DELETE');

    await findWelcome();
    expect(server.findAccount(client.email)).toBeUndefined();
  });
});

it('About shows the version, the disclaimer and emergency help', async () => {
  await launchAt('/settings');

  await pressButton('About');

  expect(await screen.findByText('Version 4.5.6')).toBeVisible();
  expect(screen.getByText(/does not diagnose/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call 188' })).toBeVisible();
});
