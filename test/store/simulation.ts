/** Two phones of one client, and a model of the journal that their user expects. */
import { createTimestamp, getToday } from '@/domain/days';
import { selectRefusedEntries } from '@/store/journal';
import { loadThoughtList } from '@/store/journal/load-thought-list';
import { selectCheckIns, selectThoughtLogs } from '@/store/journal/selectors';
import { deleteThoughtLog, saveThoughtLogAsNew, selectUnsentCount } from '@/store/outbox';
import { selectAccessLevel } from '@/store/session';
import { resumeApp } from '@/store/synchronize';
import { freezeClock } from '@test/helpers/clock';
import { createSignedInPhone, waitUntilIdle } from '@test/helpers/test-phone';
import type { TestPhone } from '@test/helpers/test-phone';
import { createMemoryServer } from '@test/memory-server';

import { reconnect, submitCheckIn, submitThoughtLog } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const WRITES = { path: /^\/(checkins|thoughtlogs)/ };

const FAULTS = {
  lostRequest: ({ faults }: TestPhone) => faults.dropRequest(WRITES),
  lostResponse: ({ faults }: TestPhone) => faults.dropResponse(WRITES),
  slowRequest: ({ faults }: TestPhone) => faults.holdRequest(WRITES),
  slowResponse: ({ faults }: TestPhone) => faults.holdResponse(WRITES),
  slowRead: ({ faults }: TestPhone) => faults.holdResponse({ method: 'GET' }),
  serverError: ({ faults }: TestPhone) => faults.respondWithError('service_unavailable', WRITES),
  loginPage: ({ faults }: TestPhone) => faults.respondWithHtml(WRITES),
  // Leaves storage as a process does that dies between a confirmation and the item's removal.
  interruptedRemoval: ({ adapters }: TestPhone) =>
    adapters.keyValueStore.injectFailure('remove', { count: 1, keyPattern: /outbox/ }),
};

export const FAULT_NAMES = Object.keys(FAULTS) as (keyof typeof FAULTS)[];

export interface Step {
  action:
    | 'saveCheckIn'
    | 'createLog'
    | 'editLog'
    | 'deleteLog'
    | 'injectFault'
    | 'disconnect'
    | 'reconnect'
    | 'resumeApp'
    | 'openList'
    | 'expireSessions'
    | 'restartApp'
    | 'advanceDay';
  phoneIndex: 0 | 1;
  logIndex: number;
  ageInDays: number;
  fault: keyof typeof FAULTS;
}

function summarizeJournal(
  checkIns: { day: string; note: string | null }[],
  thoughtLogs: { id: string; situation: string }[],
) {
  return {
    checkIns: checkIns.map(({ day, note }) => `${day} ${note}`).sort(),
    thoughtLogs: thoughtLogs.map(({ id, situation }) => `${id} ${situation}`).sort(),
  };
}

export async function createSimulation() {
  // Two days before the end of a month, so that a change of day can also change the month.
  freezeClock('2027-01-30T10:00:00-03:00');
  const server = createMemoryServer();
  const client = server.createClient();
  const createDevice = async () => ({
    phone: await createSignedInPhone(server, client),
    deletedIds: new Set<string>(),
    /** This phone's latest edit of each log, by id. */
    edits: new Map<string, string>(),
    /** Logs that it edited after the server had deleted them. */
    orphanedIds: new Set<string>(),
  });
  const devices = [await createDevice(), await createDevice()] as const;
  const expectedNotes = new Map<string, string>();
  const expectedSituations = new Map<string, string>();
  let stepCount = 0;

  const isDeleted = (id: string) => devices.some(({ deletedIds }) => deletedIds.has(id));
  const isOnServer = (id: string) => server.getThoughtLogs(client).some((log) => log.id === id);

  async function runStep({ action, phoneIndex, logIndex, ageInDays, fault }: Step) {
    const { phone, deletedIds, edits, orphanedIds } = devices[phoneIndex];
    jest.setSystemTime(Date.now() + 1000);
    const text = `version ${++stepCount}`;
    const occurredAt = createTimestamp(new Date(Date.now() - ageInDays * DAY_MS));

    // The user of a phone on the sign-in screen tries to sign in first.
    if (phone.select(selectAccessLevel) === 'signedOut') {
      await phone.signInAs(client).catch(() => undefined);
    }
    const isSignedIn = phone.select(selectAccessLevel) === 'client';
    const logs = phone.select(selectThoughtLogs);
    const id = logs[logIndex % logs.length]?.id;

    const actions: Record<Step['action'], () => unknown> = {
      async saveCheckIn() {
        if (!isSignedIn) return;
        await submitCheckIn(phone, { note: text });
        expectedNotes.set(getToday(), text);
      },
      async createLog() {
        if (!isSignedIn) return;
        const newId = await submitThoughtLog(phone, { situation: text, occurredAt });
        edits.set(newId, text);
        expectedSituations.set(newId, text);
      },
      async editLog() {
        if (!id) return;
        if (isDeleted(id) && !isOnServer(id)) orphanedIds.add(id);
        await submitThoughtLog(phone, { id, situation: text, occurredAt });
        edits.set(id, text);
        if (!isDeleted(id)) expectedSituations.set(id, text);
      },
      async deleteLog() {
        if (!id) return;
        await phone.runThunk(deleteThoughtLog(id));
        deletedIds.add(id);
        orphanedIds.delete(id);
        expectedSituations.delete(id);
      },
      injectFault: () => FAULTS[fault](phone),
      disconnect: () => phone.disconnect(),
      // A held request may block these three, so the step does not wait for them.
      reconnect: () => void reconnect(phone),
      resumeApp: () => void phone.store.dispatch(resumeApp()),
      openList: () => void phone.store.dispatch(loadThoughtList(30, { refresh: true })),
      expireSessions: () => server.expireSessions(client),
      restartApp: () => phone.launchApp(),
      advanceDay: () => jest.setSystemTime(Date.now() + DAY_MS),
    };
    await actions[action]();
    await waitUntilIdle();
  }

  async function synchronizePhones() {
    for (const { phone } of devices) {
      await reconnect(phone);
      if (phone.select(selectAccessLevel) === 'signedOut') await phone.signInAs(client);
    }
  }

  /** Saves each edit that was refused after a deletion as a new log. */
  async function saveRefusedEditsAsNew({ phone, edits, orphanedIds }: (typeof devices)[number]) {
    const refusedIds: string[] = [];
    for (const entry of phone.select(selectRefusedEntries)) {
      const id = entry.type === 'saveThoughtLog' ? entry.thoughtLog.id : entry.outboxKey;
      expect({ cause: entry.cause, isDeleted: isDeleted(id) }).toEqual({
        cause: 'deletedElsewhere',
        isDeleted: true,
      });
      refusedIds.push(id);
      const newId = await phone.runThunk(saveThoughtLogAsNew(entry.outboxKey));
      expectedSituations.set(String(newId), String(edits.get(id)));
    }
    expect(refusedIds).toEqual(expect.arrayContaining([...orphanedIds]));
  }

  return {
    runStep,

    /** Logs that a phone shows although its user deleted them there. */
    listRestoredDeletions: () =>
      devices.flatMap(({ phone, deletedIds }) =>
        phone.select(selectThoughtLogs).filter(({ id }) => deletedIds.has(id)),
      ),

    /** Restores the network and lets both phones send and then download everything. */
    async settle() {
      for (const { phone } of devices) {
        phone.faults.clear();
        phone.adapters.keyValueStore.clearFailures();
      }
      await waitUntilIdle();
      await synchronizePhones();
      for (const device of devices) await saveRefusedEditsAsNew(device);
      await synchronizePhones();
      for (const { phone } of devices)
        await phone.runThunk(loadThoughtList(100, { refresh: true }));
    },

    getExpectedJournal: () =>
      summarizeJournal(
        [...expectedNotes].map(([day, note]) => ({ day, note })),
        [...expectedSituations].map(([id, situation]) => ({ id, situation })),
      ),

    getServerJournal: () =>
      summarizeJournal(server.getCheckIns(client), server.getThoughtLogs(client)),

    /** What each phone shows from its own storage after a restart without a network. */
    async readPhonesOffline() {
      for (const { phone } of devices) {
        phone.disconnect();
        await phone.launchApp();
        await phone.runThunk(loadThoughtList(100));
      }
      return devices.map(({ phone }) => ({
        journal: summarizeJournal(phone.select(selectCheckIns), phone.select(selectThoughtLogs)),
        unsentCount: phone.select(selectUnsentCount),
      }));
    },
  };
}
