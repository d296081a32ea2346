import { screen, waitFor } from '@testing-library/react-native';

import { saveCheckIn } from '@/store/outbox';
import { findHomeTab } from '@test/helpers/access-steps';
import { performAction } from '@test/helpers/app-idle';
import { findHeading, pressButton } from '@test/helpers/interactions';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer } from '@test/memory-server';

/** Queues a check-in offline, then launches again with a secure store that throws. */
async function launchWithFailingSecureStore() {
  const server = createMemoryServer();
  const client = server.createClient();
  const phone = await createSignedInPhone(server, client);
  server.faults.dropRequest({ count: Infinity });
  const { store, unmount } = await renderApp(phone);
  await performAction(() =>
    store.dispatch(saveCheckIn({ emotion: 'anger', intensity: 3, note: '' })),
  );
  await waitFor(() => expect(server.requests.map(({ url }) => url)).toContain('/checkins/today'));
  unmount();

  phone.secureStore.injectFailure('read');
  await renderApp(phone);
  await findHeading('Your journal did not open');
  return { server, client, phone };
}

test('Retry opens the journal and sends the waiting entry once storage answers', async () => {
  const { server, client, phone } = await launchWithFailingSecureStore();
  phone.secureStore.clearFailures();
  server.faults.clear();

  await pressButton('Retry');

  expect(await findHomeTab('Today')).toBeOnTheScreen();
  await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(1));
});

test('a Retry that fails again says so and changes nothing on the phone', async () => {
  const { phone } = await launchWithFailingSecureStore();
  const storedValues = [new Map(phone.secureStore.values), new Map(phone.keyValueStore.values)];

  await pressButton('Retry');

  expect(await screen.findByText(/still does not answer/)).toBeOnTheScreen();
  expect([phone.secureStore.values, phone.keyValueStore.values]).toEqual(storedValues);
});

test('help is within reach', async () => {
  await launchWithFailingSecureStore();

  await pressButton('Need help now?');

  expect(screen.getByRole('button', { name: 'Call 188' })).toBeOnTheScreen();
});

test('starting afresh names the unsent entry first, then leads to Welcome', async () => {
  await launchWithFailingSecureStore();

  await pressButton('Start afresh');
  await screen.findByText('1 entry exists only on this phone.');
  await pressButton('Erase and start afresh');

  expect(await findHeading('For the days between sessions')).toBeOnTheScreen();
});
