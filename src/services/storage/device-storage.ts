/** The accounts on this phone: which one is current, and opening and removing their records. */
import type { AuthSession } from '@/types/api';

import type { Adapters } from '../adapters';
import { createAccountStorage } from './account-storage';
import type { AccountStorage } from './account-storage';
import { serializeValue } from './format';
import { createKeychain } from './keychain';

const ROOT_PREFIX = 'entretempo/';
const ACCOUNTS_PREFIX = `${ROOT_PREFIX}accounts/`;
const INSTALLATION_KEY = `${ROOT_PREFIX}installation`;

export interface DeviceStorage {
  readCurrentSession(): Promise<{ session: AuthSession; isExpired: boolean } | null>;
  /** The sessions of accounts that expired or signed out and still have secrets here. */
  listInactiveSessions(): Promise<AuthSession[]>;
  activateSession(session: AuthSession): Promise<void>;
  updateSession(session: AuthSession): Promise<void>;
  expireCurrentSession(): Promise<void>;
  deactivateCurrentSession(): Promise<void>;
  /** Creates the account's key on first use. Rejects if records exist and their key does not. */
  openAccount(accountId: string): Promise<AccountStorage>;
  hasRecords(accountId: string): Promise<boolean>;
  /** Counts records of every account by name, which needs no encryption key. */
  countRecords(namePrefix: string): Promise<number>;
  removeAccount(accountId: string): Promise<void>;
  removeAllAccounts(): Promise<void>;
}

const getKeyPrefix = (accountId: string) => `${ACCOUNTS_PREFIX}${accountId}/`;

/** Callers serialize their calls: most methods read, modify and write. */
export function createDeviceStorage(adapters: Adapters): DeviceStorage {
  const { keyValueStore, cipher } = adapters;
  const keychain = createKeychain(adapters.secureStore);
  const openAccounts = new Map<string, AccountStorage>();

  async function listKeys(prefix: string): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await keyValueStore.multiRemove(keys);
  }

  async function deactivateCurrentSession(): Promise<void> {
    await keychain.writeIndex({ ...(await keychain.readIndex()), current: null });
  }

  async function loadEncryptionKey(accountId: string, recordCount: number): Promise<string> {
    const storedKey = await keychain.readEncryptionKey(accountId);
    if (storedKey) return storedKey;
    if (recordCount > 0) throw new Error(`No encryption key for ${recordCount} stored records`);
    const newKey = await cipher.generateKey();
    await keychain.writeEncryptionKey(accountId, newKey);
    return newKey;
  }

  return {
    async readCurrentSession() {
      const { current } = await keychain.readIndex();
      if (!current) return null;
      // iOS keeps the keychain when the app is uninstalled, but not the app's files.
      if ((await keyValueStore.getItem(INSTALLATION_KEY)) === null) {
        await deactivateCurrentSession();
        return null;
      }
      const session = await keychain.readSession(current.accountId);
      return session && { session, isExpired: current.isExpired };
    },

    async listInactiveSessions() {
      const { accountIds, current } = await keychain.readIndex();
      const inactiveIds = accountIds.filter((id) => id !== current?.accountId || current.isExpired);
      const sessions = await Promise.all(inactiveIds.map(keychain.readSession));
      return sessions.filter((session) => session !== null);
    },

    async activateSession(session) {
      const accountId = session.account.id;
      const { accountIds } = await keychain.readIndex();
      await keyValueStore.setItem(INSTALLATION_KEY, serializeValue(true));
      await keychain.writeSession(session);
      await keychain.writeIndex({
        accountIds: [...new Set([...accountIds, accountId])],
        current: { accountId, isExpired: false },
      });
    },

    updateSession: keychain.writeSession,

    async expireCurrentSession() {
      const { accountIds, current } = await keychain.readIndex();
      await keychain.writeIndex({
        accountIds,
        current: current && { ...current, isExpired: true },
      });
    },

    deactivateCurrentSession,

    async openAccount(accountId) {
      const openStorage = openAccounts.get(accountId);
      if (openStorage) return openStorage;
      const keyPrefix = getKeyPrefix(accountId);
      const existingKeys = await listKeys(keyPrefix);
      const encryptionKey = await loadEncryptionKey(accountId, existingKeys.length);
      const storage = createAccountStorage(adapters, { keyPrefix, encryptionKey, existingKeys });
      openAccounts.set(accountId, storage);
      return storage;
    },

    async hasRecords(accountId) {
      return (await listKeys(getKeyPrefix(accountId))).length > 0;
    },

    async countRecords(namePrefix) {
      return (await listKeys(ACCOUNTS_PREFIX)).filter((key) => key.includes(`/${namePrefix}`))
        .length;
    },

    async removeAccount(accountId) {
      openAccounts.delete(accountId);
      // The token goes after the records, so an interrupted removal can be detected and repeated.
      await removeKeys(await listKeys(getKeyPrefix(accountId)));
      await keychain.removeSecrets(accountId);
      const { accountIds, current } = await keychain.readIndex();
      await keychain.writeIndex({
        accountIds: accountIds.filter((id) => id !== accountId),
        current: current?.accountId === accountId ? null : current,
      });
    },

    async removeAllAccounts() {
      openAccounts.clear();
      // The secure store may be the part that fails, so the key names also supply account ids.
      const index = await keychain.readIndex().catch(() => null);
      const idsWithRecords = (await listKeys(ACCOUNTS_PREFIX)).flatMap((key) =>
        key.slice(ACCOUNTS_PREFIX.length).split('/', 1),
      );
      await keychain.removeIndex();
      await removeKeys(await listKeys(ROOT_PREFIX));
      for (const accountId of new Set([...(index?.accountIds ?? []), ...idsWithRecords])) {
        await keychain.removeSecrets(accountId);
      }
    },
  };
}
