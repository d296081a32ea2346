/** The secrets in the secure store: each account's session and encryption key, and their index. */
import type { AuthSession } from '@/types/api';

import type { SecureStore } from '../adapters';
import { parseValue, serializeValue } from './format';

const INDEX_KEY = 'entretempo.accounts';

export interface AccountIndex {
  /** Every account with secrets on this phone. The secure store cannot list its keys. */
  accountIds: string[];
  /** The account that is signed in, or that was until its session expired. */
  current: { accountId: string; isExpired: boolean } | null;
}

export interface Keychain {
  readIndex(): Promise<AccountIndex>;
  writeIndex(index: AccountIndex): Promise<void>;
  removeIndex(): Promise<void>;
  readSession(accountId: string): Promise<AuthSession | null>;
  writeSession(session: AuthSession): Promise<void>;
  readEncryptionKey(accountId: string): Promise<string | null>;
  writeEncryptionKey(accountId: string, encryptionKey: string): Promise<void>;
  removeSecrets(accountId: string): Promise<void>;
}

const getSessionKey = (accountId: string) => `entretempo.session.${accountId}`;
const getEncryptionKeyKey = (accountId: string) => `entretempo.key.${accountId}`;

export function createKeychain(secureStore: SecureStore): Keychain {
  async function readValue<Data>(key: string): Promise<Data | null> {
    const value = await secureStore.getItem(key);
    return value === null ? null : parseValue<Data>(value);
  }

  function writeValue(key: string, data: unknown): Promise<void> {
    return secureStore.setItem(key, serializeValue(data));
  }

  return {
    readIndex: async () =>
      (await readValue<AccountIndex>(INDEX_KEY)) ?? { accountIds: [], current: null },
    writeIndex: (index) => writeValue(INDEX_KEY, index),
    removeIndex: () => secureStore.removeItem(INDEX_KEY),
    readSession: (accountId) => readValue(getSessionKey(accountId)),
    writeSession: (session) => writeValue(getSessionKey(session.account.id), session),
    readEncryptionKey: (accountId) => readValue(getEncryptionKeyKey(accountId)),
    writeEncryptionKey: (accountId, encryptionKey) =>
      writeValue(getEncryptionKeyKey(accountId), encryptionKey),
    async removeSecrets(accountId) {
      await secureStore.removeItem(getEncryptionKeyKey(accountId));
      await secureStore.removeItem(getSessionKey(accountId));
    },
  };
}
