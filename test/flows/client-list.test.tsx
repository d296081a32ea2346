import { screen } from '@testing-library/react-native';

import { fillField, findHeading, pressButton } from '@test/helpers/interactions';
import { arrangePsychologist, findButton, pullToRefresh } from '@test/helpers/psychologist-steps';

function listRowLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /, (Active|Ended),/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

test('lists active clients by recent activity, then the ended links', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'Bia', consented: false });
  const ana = server.createClient({ psychologist, alias: 'Ana' });
  server.advanceClock(1000);
  server.createClient({ psychologist, alias: 'Caio' });
  server.advanceClock(1000);
  server.addCheckIn(ana, { day: '2027-01-20' });
  server.addThoughtLog(ana, {});
  server.advanceClock(1000);
  const davi = server.createClient({ psychologist, alias: 'Davi' });
  server.addCheckIn(davi);
  server.sendAs(davi, 'POST', `/links/${davi.linkId}/end`);

  await openApp('/clients');

  await findButton(/^Ana/);
  expect(listRowLabels()).toEqual([
    'Ana, Active, Last check-in yesterday, 2 new entries',
    'Caio, Active, No check-ins yet',
    'Bia, Active, Awaiting consent',
    'Davi, Ended, Link ended 21 Jan',
  ]);
});

test.each([
  ['2027-01-22T09:00:00.000+09:00', 'today'],
  ['2027-01-21T09:00:00.000+09:00', 'yesterday'],
  ['2027-01-01T00:30:00.000-03:00', '1 Jan'],
  ['2026-12-31T22:30:00.000-03:00', '31 December 2026'],
])('dates a check-in saved at %s in the client’s zone: %s', async (updatedAt, expectedDate) => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  const client = server.createClient({ psychologist, alias: 'Ana' });
  server.addCheckIn(client, { day: updatedAt.slice(0, 10), updatedAt });

  await openApp('/clients');

  expect(await screen.findByText(`Last check-in ${expectedDate}`)).toBeVisible();
});

test('gives clients without an alias different labels', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  const clients = [server.createClient({ psychologist }), server.createClient({ psychologist })];

  await openApp('/clients');

  for (const { linkId } of clients) {
    const name = `Client ${linkId.slice(-4).toUpperCase()}`;
    expect(await findButton(new RegExp(`^${name},.*Linked since 21 Jan$`))).toBeVisible();
  }
});

test('searches without case and accents', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'João' });
  server.createClient({ psychologist, alias: 'Ana' });
  await openApp('/clients');
  await findButton(/^Ana/);

  await fillField('Search by alias', 'JOAO ');

  expect(listRowLabels()).toEqual(['João, Active, No check-ins yet']);
});

test('leads back to the whole list from a search without matches', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'Ana' });
  await openApp('/clients');
  await fillField('Search by alias', 'Zé');

  await pressButton('Show all clients');

  expect(await findButton(/^Ana/)).toBeVisible();
});

test('mounts only the first rows of 300 clients, and searches all of them', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  for (let index = 0; index < 300; index++)
    server.createClient({ psychologist, alias: `#${index}#` });
  await openApp('/clients');
  expect((await screen.findAllByText('No check-ins yet')).length).toBeLessThan(30);

  await fillField('Search by alias', '#150#');

  expect(listRowLabels()).toEqual(['#150#, Active, No check-ins yet']);
});

test('leads from the empty list to a new invitation', async () => {
  const { openApp } = await arrangePsychologist();
  await openApp('/clients');
  await findHeading('No clients yet — create an invitation');

  await pressButton('Create an invitation');

  expect(await findHeading('New invitation')).toBeVisible();
});

test('offers Retry instead of an empty list when the first load fails', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'Ana' });
  server.faults.dropRequest({ path: '/clients' });
  await openApp('/clients');
  await findHeading('No connection');

  await pressButton('Retry');

  expect(await findButton(/^Ana/)).toBeVisible();
});

test('keeps the rows and says so when a refresh fails', async () => {
  const { server, psychologist, openApp } = await arrangePsychologist();
  server.createClient({ psychologist, alias: 'Ana' });
  await openApp('/clients');
  await findButton(/^Ana/);
  server.faults.respondWithError('service_unavailable', { path: '/clients' });

  await pullToRefresh();

  expect(await screen.findByText('This list could not be updated.')).toBeVisible();
  expect(listRowLabels()).toHaveLength(1);
});
