import { createDecipheriv } from 'node:crypto';

import * as fc from 'fast-check';

import { cipher } from '@/services/device/cipher';

// jest-expo has no native AES, so the library's Web Crypto implementation takes its place, with
// Android's restriction on fromCombined.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const webModule = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web').default;
  const { SealedData } = webModule;
  const { fromCombined } = SealedData;
  SealedData.fromCombined = (combined) => {
    if (typeof combined === 'string') throw new Error('Cannot convert a string to ByteArray');
    return fromCombined(combined);
  };
  return webModule;
});

test('any text decrypts to itself', async () => {
  const key = await cipher.generateKey();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      expect(await cipher.decryptText(await cipher.encryptText(text, key), key)).toBe(text);
    }),
    { seed: 1, examples: [['coração 😰\n"<b>", =1+1']] },
  );
});

test('a ciphertext is the nonce, AES-256-GCM of the UTF-8 text, and the tag', async () => {
  const key = await cipher.generateKey();

  const bytes = Buffer.from(await cipher.encryptText('coração', key), 'base64');

  const nonce = bytes.subarray(0, 12);
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
  decipher.setAuthTag(bytes.subarray(-16));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]);
  expect(plaintext.toString()).toBe('coração');
});

test('the same text encrypts differently each time', async () => {
  const key = await cipher.generateKey();

  expect(await cipher.encryptText('note', key)).not.toBe(await cipher.encryptText('note', key));
});

test('decrypting with another key rejects', async () => {
  const ciphertext = await cipher.encryptText('note', await cipher.generateKey());

  await expect(cipher.decryptText(ciphertext, await cipher.generateKey())).rejects.toBeDefined();
});

test.each(['', 'not base64!', 'A'.repeat(64)])('decrypting %j rejects', async (ciphertext) => {
  await expect(cipher.decryptText(ciphertext, await cipher.generateKey())).rejects.toBeDefined();
});
