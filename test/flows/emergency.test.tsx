import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findHeading, pressButton } from '@test/helpers/interactions';
import { createPhone, createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer } from '@test/memory-server';

async function openSheetOnWelcome() {
  await renderApp(await createPhone());
  await pressButton('Need help now?');
}

test.each(['188', '192'])('Call %s opens the dialler while signed out', async (phoneNumber) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openSheetOnWelcome();

  await pressButton(`Call ${phoneNumber}`);

  expect(openUrl).toHaveBeenLastCalledWith(`tel:${phoneNumber}`);
});

test('the number can be copied when the dialler does not open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  await openSheetOnWelcome();

  await pressButton('Call 188');

  expect(await screen.findByText('188')).toHaveProp('selectable', true);
});

test('the sheet opens offline before consent, with the disclaimer', async () => {
  const server = createMemoryServer();
  const phone = await createSignedInPhone(server, server.createClient({ consented: false }));
  server.faults.dropRequest({ count: Infinity });
  await renderApp(phone);
  await findHeading('No connection');

  await pressButton('Need help now?');

  expect(screen.getByText(/does not diagnose, treat or replace/)).toBeOnTheScreen();
});

test('Close returns to the screen below', async () => {
  await openSheetOnWelcome();
  const title = await findHeading('Talk to someone now');

  await pressButton('Close');

  expect(title).not.toBeOnTheScreen();
});

test('the sheet stays open when the screen below finishes loading', async () => {
  const server = createMemoryServer();
  const { code } = server.createInvitation(server.createPsychologist());
  const lookup = server.faults.holdResponse({ path: `/invitations/${code}` });
  await renderApp(await createPhone(server), { url: `/invite/${code}` });
  await pressButton('Need help now?');

  lookup.release();

  await findHeading('You have been invited');
  expect(screen.getByRole('button', { name: 'Call 188' })).toBeOnTheScreen();
});

test('the sheet stays open when the session expires', async () => {
  const server = createMemoryServer();
  const phone = await createSignedInPhone(server, server.createClient());
  const refresh = server.faults.holdRequest({ path: '/auth/refresh' });
  await renderApp(phone);
  await pressButton('Need help now?');

  server.state.sessions = [];
  refresh.release();

  await findHeading('Welcome back');
  expect(screen.getByRole('button', { name: 'Call 188' })).toBeOnTheScreen();
});
