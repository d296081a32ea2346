import { act, screen, waitFor } from '@testing-library/react-native';

import { selectUnsentCount } from '@/store/outbox';
import {
  chooseOption,
  completeCheckIn,
  launchToday,
  submitCheckIn,
} from '@test/helpers/check-in-steps';
import { setAppState, setNetworkState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';

const CHECK_IN_REQUEST = { method: 'PUT', path: '/checkins/today' };

async function replaceEmotion(emotion: string) {
  await pressButton('Edit today’s check-in');
  await chooseOption(emotion);
  await submitCheckIn();
}

/** One check-in on each of 19, 20 and 21 January, all in the outbox of an app that was killed. */
async function queueThreeDays() {
  const context = await launchToday('2027-01-19T21:00:00-03:00');
  context.server.faults.dropRequest({ count: Infinity });
  for (const day of ['2027-01-19', '2027-01-20', '2027-01-21']) {
    setClock(`${day}T21:00:00-03:00`);
    await setAppState('active');
    await completeCheckIn();
  }
  context.app.unmount();
  return context;
}

describe('the pending badge', () => {
  it('shows while the server is slow, and goes when it answers', async () => {
    const { server } = await launchToday();
    const heldRequest = server.faults.holdRequest(CHECK_IN_REQUEST);

    await completeCheckIn();

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    heldRequest.release();
    await waitFor(() => expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen());
  });

  it('stays when a Wi-Fi login page answers in place of the server', async () => {
    const { server, client } = await launchToday();
    server.faults.respondWithHtml({ count: Infinity });

    await completeCheckIn();

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(server.getCheckIns(client)).toEqual([]);
  });

  it('goes, leaving one row, after a lost response is retried', async () => {
    const { server, client } = await launchToday();
    server.faults.dropResponse({ ...CHECK_IN_REQUEST, count: Infinity });
    await completeCheckIn();
    await screen.findByText('Pending sync');

    server.faults.clear();
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen());
    expect(server.getCheckIns(client)).toHaveLength(1);
  });
});

describe('replacing', () => {
  it('keeps an edit made while the earlier version is in flight', async () => {
    const { server, client, app } = await launchToday();
    const heldResponse = server.faults.holdResponse(CHECK_IN_REQUEST);
    await completeCheckIn({ emotion: 'Anxiety' });
    await act(() => heldResponse.arrived);

    await replaceEmotion('Joy');
    heldResponse.release();

    await waitFor(() => expect(selectUnsentCount(app.store.getState())).toBe(0));
    expect(server.getCheckIns(client)).toMatchObject([{ emotion: 'joy' }]);
    expect(screen.getByText('Joy')).toBeOnTheScreen();
  });

  it('wins after the clock moved back ten minutes', async () => {
    const { server, client, app } = await launchToday('2027-01-21T21:10:00-03:00');
    await completeCheckIn({ emotion: 'Anxiety' });

    setClock('2027-01-21T21:00:00-03:00');
    await replaceEmotion('Joy');

    await waitFor(() => expect(selectUnsentCount(app.store.getState())).toBe(0));
    expect(server.getCheckIns(client)).toMatchObject([{ emotion: 'joy' }]);
    expect(screen.getByText('Joy')).toBeOnTheScreen();
  });
});

describe('an outbox of several days', () => {
  it('lists each waiting check-in and sends it for its own day', async () => {
    const { server, client, phone } = await queueThreeDays();
    await renderApp(phone);
    await setNetworkState(false);
    await pressButton(/3 entries are waiting to be sent/);
    expect(await screen.findByText('19 Jan · 21:00')).toBeOnTheScreen();

    server.faults.clear();
    await pressButton('Send now');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(server.getCheckIns(client).map(({ day }) => day)).toEqual([
      '2027-01-21',
      '2027-01-20',
      '2027-01-19',
    ]);
  });

  it('offers Retry after a failed read at launch, then sends all three', async () => {
    const { server, client, phone } = await queueThreeDays();
    phone.keyValueStore.injectFailure('read', { count: 1, keyPattern: /outbox/ });
    await renderApp(phone);
    await screen.findByText('Your journal did not open');

    server.faults.clear();
    await pressButton('Retry');

    expect(await screen.findByText('Today’s check-in · 21:00')).toBeOnTheScreen();
    await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(3));
  });

  it('shows and sends the others when one record is corrupt', async () => {
    const { server, client, phone } = await queueThreeDays();
    const storedKeys = [...phone.keyValueStore.values.keys()];
    phone.keyValueStore.values.set(String(storedKeys.find((key) => key.endsWith('01-20'))), '{"');
    server.faults.clear();

    await renderApp(phone);

    expect(await screen.findByRole('img', { name: /19 January: Anxiety/ })).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getCheckIns(client)).toMatchObject([
        { day: '2027-01-21' },
        { day: '2027-01-19' },
      ]),
    );
  });
});
