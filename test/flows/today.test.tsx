import { screen, waitFor } from '@testing-library/react-native';

import { completeCheckIn, createClientPhone, launchToday } from '@test/helpers/check-in-steps';
import { setAppState, setNetworkState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';

it('welcomes a client who has no check-in yet', async () => {
  await launchToday();

  expect(await screen.findByText(/There is no right answer/)).toBeOnTheScreen();
  expect(screen.getByText(/Each check-in will show here/)).toBeOnTheScreen();
});

it('speaks the date, emotion and intensity of the last seven days, across a month’s end', async () => {
  const { server, client, phone } = await createClientPhone('2027-02-02T10:00:00-03:00');
  server.addCheckIn(client, { day: '2027-01-26', emotion: 'joy' });
  server.addCheckIn(client, { day: '2027-01-27', emotion: 'anger', intensity: 5 });

  await renderApp(phone);

  expect(
    await screen.findByRole('img', { name: 'Wednesday, 27 January: Anger, Very strong, 5 of 5' }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('img', { name: 'Tuesday, 2 February: no check-in' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('img')).toHaveLength(7);
});

it('does not call a day blank while it is not on the phone, and loads it on Retry', async () => {
  const { server, client, phone } = await createClientPhone('2026-12-31T10:00:00-03:00');
  setClock('2027-01-03T10:00:00-03:00');
  server.addCheckIn(client, { day: '2027-01-02', emotion: 'joy' });
  server.faults.dropRequest({ count: Infinity });
  await renderApp(phone);
  await screen.findByText('Your earlier days are not on this phone yet.');
  expect(screen.getByRole('img', { name: /2 January: not on this phone yet/ })).toBeOnTheScreen();

  server.faults.clear();
  await pressButton('Retry');

  expect(await screen.findByRole('img', { name: /2 January: Joy/ })).toBeOnTheScreen();
});

it('keeps a check-in made at 22:30 on 31 January on that day', async () => {
  const { server, client } = await launchToday('2027-01-31T22:30:00-03:00');

  await completeCheckIn();

  expect(screen.getByText('Today’s check-in · 22:30')).toBeOnTheScreen();
  await waitFor(() => expect(server.getCheckIns(client)).toMatchObject([{ day: '2027-01-31' }]));
});

it('shows the new day after a night in the background', async () => {
  await launchToday();
  await completeCheckIn();
  await setAppState('background');

  setClock('2027-01-22T07:00:00-03:00');
  await setAppState('active');

  expect(screen.getByText('Good morning')).toBeOnTheScreen();
  expect(screen.getByText('How do you feel today?')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /21 January: Anxiety/ })).toBeOnTheScreen();
});

it('opens from the phone’s storage with no network', async () => {
  const { server, client, phone, app } = await launchToday();
  await completeCheckIn({ note: 'before exam' });
  await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(1));
  app.unmount();

  server.faults.dropRequest({ count: Infinity });
  await renderApp(phone);
  await setNetworkState(false);

  expect(await screen.findByText('before exam')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

it('tells a client without a professional that nobody else reads, and lets them check in', async () => {
  const { server, client, phone } = await createClientPhone();
  server.sendAs(client, 'POST', `/links/${client.linkId}/end`);
  await renderApp(phone);
  await screen.findByText('No professional is linked');

  await completeCheckIn();

  expect(screen.queryByText(/Shared only with/)).not.toBeOnTheScreen();
  await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(1));
});

it('opens the thought log wizard', async () => {
  const { app } = await launchToday();

  await pressButton(/New thought log/);

  expect(app.getPathname()).toBe('/thought-log/new');
});

it('gives way to Welcome after a reinstall that kept only the keychain', async () => {
  const { app, phone } = await launchToday();
  await completeCheckIn();
  app.unmount();
  phone.keyValueStore.values.clear();

  await renderApp(phone);

  expect(await screen.findByRole('button', { name: 'I have an invitation' })).toBeOnTheScreen();
});
