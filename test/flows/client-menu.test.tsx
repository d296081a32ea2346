import { screen } from '@testing-library/react-native';

import { fillField, findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import { arrangePsychologist, findButton } from '@test/helpers/psychologist-steps';

async function chooseMenuOption(option: RegExp) {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'Ana' });
  await openApp('/clients');
  await pressButton(/^Ana/);
  await pressButton('Client options');
  await pressButton(option);
  return server;
}

test('shows an edited alias on the client’s screen and in the list', async () => {
  await chooseMenuOption(/Edit alias/);

  await fillField('Alias (optional)', ' Ana, Tuesdays ');
  await pressButton('Save');

  await findHeading('Ana, Tuesdays');
  await pressButton('Back');
  expect(await findButton(/^Ana, Tuesdays, Active/)).toBeVisible();
});

test('falls back to the code when the alias is cleared', async () => {
  await chooseMenuOption(/Edit alias/);

  await fillField('Alias (optional)', '  ');
  await pressButton('Save');

  expect(await findHeading(/^Client [0-9A-F]{4}$/)).toBeVisible();
});

test('keeps the typed alias when saving fails', async () => {
  const server = await chooseMenuOption(/Edit alias/);
  server.faults.dropRequest({ method: 'PATCH' });

  await fillField('Alias (optional)', 'Aninha');
  await pressButton('Save');

  await screen.findByText('Check your internet connection and try again.');
  expect(screen.getByLabelText('Alias (optional)')).toHaveDisplayValue('Aninha');
});

test('ends the link after the confirmation', async () => {
  const server = await chooseMenuOption(/End link/);
  await screen.findByText(/stops at once/);
  expect(server.requests.filter(({ url }) => url.endsWith('/end'))).toEqual([]);

  await pressDialogButton('End link');

  await screen.findAllByText('Link ended');
  await pressButton('Back');
  expect(await findButton(/^Ana, Ended/)).toBeVisible();
});

test('shows the ended link without waiting for the list to reload', async () => {
  const server = await chooseMenuOption(/End link/);
  server.faults.dropRequest({ path: '/clients', count: Infinity });

  await pressDialogButton('End link');

  expect(await findHeading('This journal is no longer available')).toBeVisible();
});

test('says so when the link could not be ended', async () => {
  const server = await chooseMenuOption(/End link/);
  server.faults.dropRequest({ path: /\/end$/ });

  await pressDialogButton('End link');

  expect(await screen.findByText('Check your internet connection and try again.')).toBeVisible();
  expect(await findHeading('End the link with Ana?')).toBeVisible();
});
