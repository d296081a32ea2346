/** One account's named records, encrypted with that account's key. */
import type { Adapters } from '../adapters';
import { parseValue, serializeValue } from './format';

// Android cannot read back a value of about 2 MB, so a long ciphertext is split into parts.
const PART_LENGTH = 256 * 1024;
const PART_SEPARATOR = '#';

interface RecordHeader {
  partCount: number;
  firstPart: string;
}

export interface AccountStorage {
  listNames(prefix?: string): string[];
  /** Resolves to null when the record is absent or corrupt. Rejects when the read itself fails. */
  readRecord<Data>(name: string): Promise<Data | null>;
  writeRecord(name: string, data: unknown): Promise<void>;
  removeRecords(names: readonly string[]): Promise<void>;
}

interface AccountStorageOptions {
  keyPrefix: string;
  encryptionKey: string;
  /** The keys that start with `keyPrefix`. */
  existingKeys: readonly string[];
}

function parseHeader(value: string | null): RecordHeader | null {
  try {
    return value === null ? null : parseValue<RecordHeader>(value);
  } catch {
    return null;
  }
}

function splitIntoParts(ciphertext: string): string[] {
  return Array.from({ length: Math.ceil(ciphertext.length / PART_LENGTH) }, (_, index) =>
    ciphertext.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  );
}

export function createAccountStorage(
  { keyValueStore, cipher }: Pick<Adapters, 'keyValueStore' | 'cipher'>,
  { keyPrefix, encryptionKey, existingKeys }: AccountStorageOptions,
): AccountStorage {
  const storedKeys = new Set(existingKeys);

  function getPartKey(name: string, index: number): string {
    return index === 0 ? keyPrefix + name : `${keyPrefix}${name}${PART_SEPARATOR}${index}`;
  }

  function listPartKeys(name: string): string[] {
    const keys: string[] = [];
    while (storedKeys.has(getPartKey(name, keys.length))) keys.push(getPartKey(name, keys.length));
    return keys;
  }

  async function removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await keyValueStore.multiRemove(keys);
    keys.forEach((key) => storedKeys.delete(key));
  }

  return {
    listNames(prefix = '') {
      return [...storedKeys]
        .map((key) => key.slice(keyPrefix.length))
        .filter((name) => name.startsWith(prefix) && !name.includes(PART_SEPARATOR));
    },

    async readRecord<Data>(name: string) {
      const [headerKey, ...partKeys] = listPartKeys(name);
      const header = headerKey ? parseHeader(await keyValueStore.getItem(headerKey)) : null;
      if (!header) return null;
      const remainingParts = await Promise.all(
        partKeys.slice(0, header.partCount - 1).map((key) => keyValueStore.getItem(key)),
      );
      return cipher
        .decryptText([header.firstPart, ...remainingParts].join(''), encryptionKey)
        .then((plaintext) => JSON.parse(plaintext) as Data)
        .catch(() => null);
    },

    async writeRecord(name, data) {
      const parts = splitIntoParts(await cipher.encryptText(JSON.stringify(data), encryptionKey));
      const entries = parts.map((part, index): [string, string] => [
        getPartKey(name, index),
        index === 0 ? serializeValue({ partCount: parts.length, firstPart: part }) : part,
      ]);
      await keyValueStore.multiSet(entries);
      entries.forEach(([key]) => storedKeys.add(key));
      await removeKeys(listPartKeys(name).slice(parts.length));
    },

    removeRecords(names) {
      return removeKeys(names.flatMap(listPartKeys));
    },
  };
}
