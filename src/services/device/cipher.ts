/** AES-256-GCM on the platform's own cryptography. A ciphertext is nonce, data and tag. */
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cipher } from '@/services/adapters';

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  // An indexed loop: Hermes has no JIT, and launch decodes two months of entries.
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

export const cipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('base64');
  },
  generateUuid: () => randomUUID(),
  async encryptText(plaintext, key) {
    const sealedData = await aesEncryptAsync(
      new TextEncoder().encode(plaintext),
      await AESEncryptionKey.import(key, 'base64'),
    );
    return sealedData.combined('base64');
  },
  async decryptText(ciphertext, key) {
    // On Android, fromCombined accepts only bytes, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const bytes = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'base64'));
    return new TextDecoder().decode(bytes);
  },
};
