import { screen, waitFor } from '@testing-library/react-native';

import { completeCheckIn, launchToday } from '@test/helpers/check-in-steps';
import { pressButton } from '@test/helpers/interactions';
import { renderApp } from '@test/helpers/render-app';

const NOTICE_TITLE = '1 entry could not be read';

async function launchWithCorruptCheckIn() {
  const { server, phone, app } = await launchToday();
  server.faults.dropRequest({ method: 'PUT', count: Infinity });
  await completeCheckIn();
  app.unmount();
  const { values } = phone.keyValueStore;
  const listOutboxKeys = () => [...values.keys()].filter((key) => key.includes('/outbox/'));
  listOutboxKeys().forEach((key) => values.set(key, 'corrupt'));
  await renderApp(phone);
  await screen.findByText(NOTICE_TITLE);
  return { listOutboxKeys };
}

it('names the day of an unreadable check-in and keeps its record', async () => {
  const { listOutboxKeys } = await launchWithCorruptCheckIn();

  expect(screen.getByText(/Check-in of 21 January/)).toBeOnTheScreen();
  expect(listOutboxKeys()).toHaveLength(1);
});

it('removes the record only after a confirmation', async () => {
  const { listOutboxKeys } = await launchWithCorruptCheckIn();
  await pressButton('Discard');
  expect(listOutboxKeys()).toHaveLength(1);

  await pressButton('Discard for good');

  await waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen());
  expect(listOutboxKeys()).toEqual([]);
});

it('drops the notice once the day is checked in again', async () => {
  await launchWithCorruptCheckIn();

  await completeCheckIn();

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});
