import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useIsSyncDelayed } from '@/hooks/use-is-sync-delayed';
import { useJournalMonth } from '@/hooks/use-journal';
import { useStoreLifecycle } from '@/hooks/use-store-lifecycle';
import { useThoughtList } from '@/hooks/use-thought-list';
import { useThoughtLog } from '@/hooks/use-thought-log';
import { useToday } from '@/hooks/use-today';
import { selectCheckIn } from '@/store/journal';
import { freezeClock, setClock, withTimeZone } from '@test/helpers/clock';
import { createSignedInPhone, waitUntilIdle } from '@test/helpers/test-phone';
import type { TestPhone } from '@test/helpers/test-phone';

import { arrangeClient, reconnect, submitCheckIn, TODAY } from './fixtures';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove: () => undefined })),
}));

function runAndSettle(task: () => unknown) {
  return act(async () => {
    await task();
    await waitUntilIdle();
  });
}

async function renderWithStore<Result>(phone: TestPhone, useHook: () => Result) {
  const wrapper = ({ children }) => <Provider store={phone.store}>{children}</Provider>;
  const { result } = renderHook(useHook, { wrapper });
  await act(waitUntilIdle);
  return result;
}

const returnToForeground = () =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
const reportNetwork = (isConnected: boolean) =>
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });

describe('useToday', () => {
  it('changes at midnight', async () => {
    freezeClock(`${TODAY}T23:59:50-03:00`);
    const { result } = renderHook(useToday);

    await runAndSettle(() => jest.advanceTimersByTime(10_000));

    expect(result.current).toBe('2027-01-12');
  });

  it('changes on return from a night in the background', async () => {
    freezeClock(`${TODAY}T22:00:00-03:00`);
    const { result } = renderHook(useToday);
    setClock('2027-01-12T07:00:00-03:00');

    await runAndSettle(returnToForeground);

    expect(result.current).toBe('2027-01-12');
  });

  it('follows a change of time zone', async () => {
    freezeClock(`${TODAY}T00:30:00-03:00`);
    const { result } = renderHook(useToday);

    await withTimeZone('America/Manaus', () =>
      runAndSettle(() => jest.advanceTimersByTime(30_000)),
    );

    expect(result.current).toBe('2027-01-10');
  });
});

describe('useStoreLifecycle', () => {
  it.each([
    ['the backoff ends', () => jest.advanceTimersByTime(2000)],
    ['the app returns to the foreground', returnToForeground],
    ['the connection returns', () => [false, true].forEach(reportNetwork)],
  ])('sends a pending entry when %s', async (_name, triggerEvent) => {
    const { server, client, phone } = await arrangeClient();
    await renderWithStore(phone, useStoreLifecycle);
    phone.faults.dropRequest();
    await runAndSettle(() => submitCheckIn(phone));
    const rowCountBeforeEvent = server.getCheckIns(client).length;

    await runAndSettle(triggerEvent);

    expect(rowCountBeforeEvent).toBe(0);
    expect(server.getCheckIns(client)).toHaveLength(1);
  });
});

describe('useIsSyncDelayed', () => {
  it('turns true only once a request has taken 1.5 seconds', async () => {
    const { phone } = await arrangeClient();
    phone.faults.holdRequest();
    await submitCheckIn(phone);
    const sync = phone.select((state) => selectCheckIn(state, TODAY))?.sync;
    const result = await renderWithStore(phone, () => useIsSyncDelayed(sync));
    const initialValue = result.current;

    await runAndSettle(() => jest.advanceTimersByTime(1500));

    expect([initialValue, result.current]).toEqual([false, true]);
  });
});

describe('useJournalMonth', () => {
  it('loads a month that was not on the phone once the connection returns', async () => {
    const { server, client, phone } = await arrangeClient();
    server.addCheckIn(client, { day: '2025-06-30' });
    phone.disconnect();
    const result = await renderWithStore(phone, () => useJournalMonth('2025-06'));
    const statusWhileOffline = result.current.status;

    await runAndSettle(() => reconnect(phone));

    expect(statusWhileOffline).toBe('notOnPhone');
    expect(result.current).toMatchObject({ status: 'ready', checkIns: [{ day: '2025-06-30' }] });
  });
});

describe('useThoughtList', () => {
  async function arrangeSeventyLogs() {
    const { server, client } = await arrangeClient();
    for (let index = 0; index < 70; index++) {
      const occurredAt = new Date(Date.UTC(2025, 0, 1 + index * 3)).toISOString();
      server.addThoughtLog(client, { occurredAt });
    }
    const ids = server.getThoughtLogs(client).map(({ id }) => id);
    return { phone: await createSignedInPhone(server, client), ids };
  }

  it('pages to the end, newest first', async () => {
    const { phone, ids } = await arrangeSeventyLogs();
    const result = await renderWithStore(phone, useThoughtList);
    const firstPageLength = result.current.thoughtLogs.length;

    await runAndSettle(() => result.current.loadMore());
    await runAndSettle(() => result.current.loadMore());

    expect(firstPageLength).toBe(30);
    expect(result.current.thoughtLogs.map(({ id }) => id)).toEqual(ids);
    expect(result.current.moreStatus).toBe('end');
  });

  it('shows the pages opened before when offline, and says that more exist', async () => {
    const { phone } = await arrangeSeventyLogs();
    phone.disconnect();
    await phone.launchApp();

    const result = await renderWithStore(phone, useThoughtList);

    expect(result.current.thoughtLogs).toHaveLength(30);
    expect(result.current).toMatchObject({ status: 'ready', moreStatus: 'notOnPhone' });
  });

  it('knows offline that there are no logs', async () => {
    const { phone } = await arrangeClient();
    phone.disconnect();
    await phone.launchApp();

    const result = await renderWithStore(phone, useThoughtList);

    expect(result.current).toMatchObject({ status: 'ready', thoughtLogs: [], moreStatus: 'end' });
  });
});

describe('useThoughtLog', () => {
  it.each([
    ['online', 'notFound'],
    ['offline', 'notOnPhone'],
  ])('reports an unknown id while %s as %s', async (connection, expected) => {
    const { phone } = await arrangeClient();
    if (connection === 'offline') phone.disconnect();

    const result = await renderWithStore(phone, () =>
      useThoughtLog('5b0c1e4e-8f0a-4c56-9d53-0e6f6f1f7a11'),
    );

    expect(result.current.status).toBe(expected);
  });
});
