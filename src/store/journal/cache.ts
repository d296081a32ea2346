/** The encrypted copy of confirmed entries, one record a month. Callers hold the storage lock. */
import { shallowEqual } from 'react-redux';

import { getMonth } from '@/domain/days';
import type { AccountStorage } from '@/services/storage/account-storage';

import type { AppThunk } from '../types';
import { journalUpdated, monthsRead } from './slice';
import type {
  JournalState,
  JournalUpdate,
  StoredJournal,
  StoredMonth,
  ThoughtListRecord,
} from './slice';

const MONTH_PREFIX = 'cache/month/';
const LIST_RECORD_NAME = 'cache/thought-list';
const EMPTY_MONTH: StoredMonth = { isComplete: false, checkIns: [], thoughtLogs: [] };

async function readMonths(
  storage: AccountStorage,
  months: readonly string[],
): Promise<StoredJournal['months']> {
  const entries = months.map(async (month) => {
    const storedMonth = await storage.readRecord<StoredMonth>(MONTH_PREFIX + month);
    return [month, storedMonth ?? EMPTY_MONTH] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function readJournal(
  storage: AccountStorage,
  months: readonly string[],
): Promise<StoredJournal> {
  const thoughtList = await storage.readRecord<ThoughtListRecord>(LIST_RECORD_NAME);
  return { months: await readMonths(storage, months), thoughtList };
}

/**
 * The server has everything that the cache holds, so a full disk costs only the offline copy.
 * The outdated record is removed, or the next launch would take it for the current one.
 */
async function writeCacheRecord(storage: AccountStorage, name: string, data: object) {
  await storage.writeRecord(name, data).catch(() => storage.removeRecords([name]));
}

/** Newest first. */
export function listStoredMonths(storage: AccountStorage): string[] {
  return storage
    .listNames(MONTH_PREFIX)
    .map((name) => name.slice(MONTH_PREFIX.length))
    .sort()
    .reverse();
}

/** Reads those of `months` that are not in memory yet. */
export function loadStoredMonths(storage: AccountStorage, months: readonly string[]): AppThunk {
  return async (dispatch, getState) => {
    const unreadMonths = months.filter((month) => !getState().journal.months[month]);
    if (unreadMonths.length > 0) dispatch(monthsRead(await readMonths(storage, unreadMonths)));
  };
}

function extractMonth(journal: JournalState, month: string): StoredMonth {
  return {
    isComplete: journal.months[month]?.isComplete ?? false,
    checkIns: Object.values(journal.checkIns).filter(({ day }) => getMonth(day) === month),
    thoughtLogs: Object.values(journal.thoughtLogs).filter(({ day }) => getMonth(day) === month),
  };
}

function isSameMonth(first: StoredMonth, second: StoredMonth): boolean {
  return (
    first.isComplete === second.isComplete &&
    shallowEqual(first.checkIns, second.checkIns) &&
    shallowEqual(first.thoughtLogs, second.thoughtLogs)
  );
}

/** The months that `update` adds to, and those that its thought logs may leave. */
function listAffectedMonths(journal: JournalState, update: JournalUpdate): string[] {
  const { checkIns = [], thoughtLogs = [], deletedThoughtLogId, completedMonth } = update;
  const previousLogs = [...thoughtLogs.map(({ id }) => id), deletedThoughtLogId].flatMap(
    (id) => (id && journal.thoughtLogs[id]) || [],
  );
  const months = [...checkIns, ...thoughtLogs, ...previousLogs].map(({ day }) => getMonth(day));
  return [...new Set(completedMonth ? [completedMonth, ...months] : months)];
}

/** Applies what the server reported to the state, and writes the months that changed. */
export function updateCache(storage: AccountStorage, update: JournalUpdate): AppThunk {
  return async (dispatch, getState) => {
    const months = listAffectedMonths(getState().journal, update);
    await dispatch(loadStoredMonths(storage, months));
    const previousJournal = getState().journal;
    dispatch(journalUpdated(update));
    const { journal } = getState();
    if (journal.thoughtList !== previousJournal.thoughtList) {
      await writeCacheRecord(storage, LIST_RECORD_NAME, journal.thoughtList);
    }
    for (const month of months) {
      const storedMonth = extractMonth(journal, month);
      if (isSameMonth(storedMonth, extractMonth(previousJournal, month))) continue;
      await writeCacheRecord(storage, MONTH_PREFIX + month, storedMonth);
    }
  };
}
