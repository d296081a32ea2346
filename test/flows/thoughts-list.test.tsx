import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { SectionList } from 'react-native';

import { createEmptyThoughtLogFields, type ThoughtLogFields } from '@/domain/thought-log';
import { createAppStore } from '@/store/create-store';
import { saveThoughtLog, syncOutbox } from '@/store/outbox';
import { restoreSession } from '@/store/session';
import { performAction } from '@test/helpers/app-idle';
import { createClientPhone } from '@test/helpers/check-in-steps';
import { setAppState, setNetworkState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';
import type { TestAdapters } from '@test/helpers/test-adapters';
import { advanceToGoFurther, editSituation } from '@test/helpers/thought-steps';

const openList = (phone: TestAdapters) => renderApp(phone, { url: '/thoughts' });

/** The rows that the list holds, mounted or not. Jest has no layout to scroll through. */
function listRowSituations(): string[] {
  const sections: { data: ThoughtLogFields[] }[] =
    screen.UNSAFE_getByType(SectionList).props.sections;
  return sections.flatMap(({ data }) => data.map(({ situation }) => situation));
}

async function scrollToEnd() {
  await performAction(() => fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached'));
}

/** Removes what the sign-in downloaded. */
function clearJournalCache({ keyValueStore: { values } }: TestAdapters) {
  [...values.keys()].filter((key) => key.includes('cache/')).forEach((key) => values.delete(key));
}

/** A phone that saved `logs` without a connection during an earlier launch. */
async function createPhoneWithOutbox(logs: Partial<ThoughtLogFields>[]) {
  const context = await createClientPhone();
  context.server.faults.dropRequest({ count: Infinity });
  const store = createAppStore(context.phone);
  await store.dispatch(restoreSession());
  for (const log of logs) {
    const fields: ThoughtLogFields = {
      ...createEmptyThoughtLogFields(),
      automaticThought: 'A thought',
      emotions: [{ emotion: 'anger', intensity: 2 }],
      ...log,
    };
    await store.dispatch(saveThoughtLog({ id: randomUUID(), fields }));
  }
  await store.dispatch(syncOutbox());
  return context;
}

describe('rows', () => {
  it('groups by month, newest first, with the first line of each situation', async () => {
    const { server, client, phone } = await createClientPhone('2027-03-10T12:00:00-03:00');
    server.addThoughtLog(client, { situation: 'Party', occurredAt: '2026-12-31T23:30:00-03:00' });
    server.addThoughtLog(client, {
      situation: 'Bus\nLate',
      occurredAt: '2027-03-01T00:10:00-03:00',
    });

    await openList(phone);
    await screen.findByText('Party');

    const texts = screen.getAllByText(/^(March|December 2026|Bus|Party|\w{3} \d+, [\d:]+)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'March',
      'Mon 1, 00:10',
      'Bus',
      'December 2026',
      'Thu 31, 23:30',
      'Party',
    ]);
  });

  it('turns Today into Yesterday after a night in the background', async () => {
    const { server, client, phone } = await createClientPhone('2027-03-10T21:00:00-03:00');
    server.addThoughtLog(client, { occurredAt: '2027-03-10T21:00:00-03:00' });
    await openList(phone);
    await screen.findByText('Today, 21:00');

    setClock('2027-03-11T00:30:00-03:00');
    await setAppState('active');

    expect(screen.getByText('Yesterday, 21:00')).toBeOnTheScreen();
  });

  it('pages through logs that share a timestamp, and mounts only some', async () => {
    const { server, client, phone } = await createClientPhone();
    const situations = Array.from({ length: 70 }, (_, index) => `Log ${index}`);
    const occurredAt = '2020-05-05T10:00:00-03:00';
    situations.forEach((situation) => server.addThoughtLog(client, { situation, occurredAt }));
    await openList(phone);
    await waitFor(() => expect(listRowSituations()).toHaveLength(30));

    await scrollToEnd();
    await scrollToEnd();

    expect(listRowSituations().sort()).toEqual(situations.sort());
    expect(screen.getAllByText(/^Log \d+$/).length).toBeLessThan(30);
  });
});

describe('without the server', () => {
  it('never calls an unreachable journal empty, and loads it on Retry', async () => {
    const { server, client, phone } = await createClientPhone();
    server.addThoughtLog(client, { situation: 'Dinner', occurredAt: '2020-05-05T10:00:00-03:00' });
    clearJournalCache(phone);
    server.faults.dropRequest({ count: Infinity });
    await openList(phone);

    expect(await screen.findByText(/are not on this phone yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New thought log' })).toBeOnTheScreen();
    server.faults.clear();
    await pressButton('Retry');

    expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  });

  it('makes no second attempt at launch, which would swap the message for a skeleton', async () => {
    const { server, phone } = await createClientPhone();
    clearJournalCache(phone);
    server.faults.dropRequest({ count: Infinity });
    server.requests.length = 0;

    await openList(phone);

    expect(server.requests.filter(({ url }) => url.startsWith('/thoughtlogs'))).toHaveLength(1);
  });

  it('says that rows may be missing when the next page fails, and loads it on Retry', async () => {
    const { server, client, phone } = await createClientPhone();
    for (let index = 0; index < 35; index += 1) {
      server.addThoughtLog(client, { occurredAt: '2020-05-05T10:00:00-03:00' });
    }
    clearJournalCache(phone);
    await openList(phone);
    await waitFor(() => expect(listRowSituations()).toHaveLength(30));
    server.faults.respondWithError('service_unavailable', {
      path: '/thoughtlogs',
      count: Infinity,
    });

    await scrollToEnd();
    expect(screen.getByText(/^Some thought logs may be missing/)).toBeOnTheScreen();
    server.faults.clear();
    await pressButton('Retry');

    await waitFor(() => expect(listRowSituations()).toHaveLength(35));
  });

  it.each(['dropResponse', 'respondWithHtml'] as const)(
    'shows Pending sync after %s, then ends with one log',
    async (fault) => {
      const { server, client, phone } = await createClientPhone();
      await renderApp(phone, { url: '/thought-log/new' });
      await advanceToGoFurther();
      server.faults[fault]({ method: 'POST', path: '/thoughtlogs', count: Infinity });

      await pressButton('No, save now');
      await screen.findByText('Pending sync');
      server.faults.clear();
      await setNetworkState(false);
      await setNetworkState(true);

      await waitFor(() => expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen());
      expect(server.getThoughtLogs(client)).toHaveLength(1);
      expect(listRowSituations()).toEqual(['A meeting was moved']);
    },
  );

  it('sends an edit made while the earlier version is in flight', async () => {
    const { server, client, phone } = await createClientPhone();
    await renderApp(phone, { url: '/thought-log/new' });
    await advanceToGoFurther('First version');
    const heldResponse = server.faults.holdResponse({ method: 'POST', path: '/thoughtlogs' });
    await pressButton('No, save now');
    await act(() => heldResponse.arrived);

    await pressButton(/First version/);
    await editSituation('Second version');
    heldResponse.release();

    await waitFor(() =>
      expect(server.getThoughtLogs(client)).toMatchObject([{ situation: 'Second version' }]),
    );
    expect(screen.getByRole('heading', { name: 'Second version' })).toBeOnTheScreen();
  });
});

describe('unsent logs at launch', () => {
  const THREE_LOGS = [{ situation: 'First' }, { situation: 'Second' }, { situation: 'Third' }];

  it('lists and sends all three after one failed read and a Retry', async () => {
    const { server, client, phone } = await createPhoneWithOutbox(THREE_LOGS);
    phone.keyValueStore.injectFailure('read', { count: 1, keyPattern: /outbox/ });
    server.faults.clear();
    await openList(phone);

    await pressButton('Retry');

    await waitFor(() => expect(server.getThoughtLogs(client)).toHaveLength(3));
    expect(listRowSituations().sort()).toEqual(['First', 'Second', 'Third']);
  });

  it('lists and sends the others when one record is corrupt', async () => {
    const { server, client, phone } = await createPhoneWithOutbox(THREE_LOGS);
    const { values } = phone.keyValueStore;
    values.set(String([...values.keys()].find((key) => key.includes('outbox'))), 'corrupt');
    server.faults.clear();

    await openList(phone);

    await waitFor(() => expect(server.getThoughtLogs(client)).toHaveLength(2));
    expect(listRowSituations().sort()).toEqual(['Second', 'Third']);
  });

  it('lists 200 logs with every field at its limit', async () => {
    const text = 'ã'.repeat(2000);
    const { phone } = await createPhoneWithOutbox(
      Array.from({ length: 200 }, () => ({
        situation: text,
        automaticThought: text,
        bodyReactions: text,
        behaviour: text,
        restructured: true,
        evidenceFor: text,
        evidenceAgainst: text,
        alternativeReading: text,
      })),
    );
    await openList(phone);
    await screen.findAllByText('Pending sync');

    for (let page = 1; page < 7; page += 1) await scrollToEnd();

    expect(listRowSituations()).toHaveLength(200);
  });
});
