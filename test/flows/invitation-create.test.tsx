import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fillField, findHeading, pressButton } from '@test/helpers/interactions';
import { arrangePsychologist, findButton } from '@test/helpers/psychologist-steps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openForm() {
  const context = await arrangePsychologist();
  await context.openApp('/invitations');
  await pressButton('Invite');
  const { server, psychologist } = context;
  const listInvitations = () => server.sendAs(psychologist, 'GET', '/invitations').body.items;
  return { ...context, listInvitations };
}

async function submitAlias(alias: string) {
  await fillField('Alias (optional)', alias);
  await pressButton('Create invitation');
}

test('states the age limit before a code is made', async () => {
  await openForm();

  expect(await screen.findByText('Only for people aged 18 or older.')).toBeVisible();
});

test.each([
  ['Client A', 'Client A'],
  ['   ', 'No alias'],
  [`${'a'.repeat(39)}🙂`, `${'a'.repeat(39)}🙂`],
])('shows the link for the alias %j, then lists it as pending', async (alias, expectedName) => {
  const { listInvitations } = await openForm();

  await submitAlias(alias);

  await findHeading('Invitation ready');
  expect(screen.getByText(listInvitations()[0].url)).toBeVisible();
  await pressButton('Done');
  expect(
    await findButton(`${expectedName}, Pending, Expires on 28 January at 21:04`),
  ).toBeVisible();
});

test('leaves the alias off the QR code screen, which the client may see', async () => {
  await openForm();
  await submitAlias('Client A');
  await findHeading('Invitation ready');

  await pressButton('Revoke');

  await findHeading(/^Revoke/);
  expect(screen.queryByText(/Client A/)).toBeNull();
});

test('refuses an alias of 41 characters and keeps it', async () => {
  const { listInvitations } = await openForm();

  await submitAlias('a'.repeat(41));

  await screen.findByText('Use at most 40 characters.');
  expect(screen.getByLabelText('Alias (optional)')).toHaveDisplayValue('a'.repeat(41));
  expect(listInvitations()).toEqual([]);
});

test('creates one invitation for a double tap', async () => {
  const { listInvitations } = await openForm();
  const button = await findButton('Create invitation');

  fireEvent.press(button);
  fireEvent.press(button);

  await findHeading('Invitation ready');
  expect(listInvitations()).toHaveLength(1);
});

test('keeps the alias for another try when the request fails', async () => {
  const { server, listInvitations } = await openForm();
  server.faults.dropRequest({ method: 'POST', path: '/invitations' });
  await submitAlias('Client A');
  await screen.findByText('Check your internet connection and try again.');

  await pressButton('Create invitation');

  await findHeading('Invitation ready');
  expect(listInvitations()).toMatchObject([{ alias: 'Client A' }]);
});

test('asks before closing drops a typed alias', async () => {
  await openForm();
  await fillField('Alias (optional)', 'Client A');

  await pressButton('Close');

  expect(await findHeading('Leave without saving?')).toBeVisible();
});

test('copies the whole link', async () => {
  const { listInvitations } = await openForm();
  await submitAlias('');

  await pressButton('Copy');

  await findButton('Copied');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(listInvitations()[0].url);
});

test('says so when the clipboard refuses the link', async () => {
  await openForm();
  await submitAlias('');
  jest.mocked(Clipboard.setStringAsync).mockResolvedValueOnce(false);

  await pressButton('Copy');

  expect(await screen.findByText(/could not be copied/)).toBeVisible();
});

test('shares a message with the link and no name or alias', async () => {
  const { phone, listInvitations } = await openForm();
  await submitAlias('Client A');

  await pressButton('Share link');

  expect(phone.shareSheet.shareText).toHaveBeenCalledWith(
    `Here is the link we talked about. It works once, until 28 January at 21:04:\n${listInvitations()[0].url}`,
  );
});

test('says so when the share sheet does not open', async () => {
  const { phone } = await openForm();
  await submitAlias('');
  phone.shareSheet.shareText.mockRejectedValueOnce(new Error('No activity found'));

  await pressButton('Share link');

  expect(await screen.findByText(/Sharing did not open/)).toBeVisible();
});
