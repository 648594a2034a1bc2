import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/**
 * Encrypts CRM credentials with the 32-byte `encryptionKey`. `scope` is authenticated with them, so a value
 * that is copied to another row does not decrypt.
 */
export function createKeyCipher(encryptionKey) {
  return {
    /** Returns the IV, the tag and the ciphertext in base64. */
    encryptCredentials(credentials, scope) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(ALGORITHM, encryptionKey, iv).setAAD(Buffer.from(scope));
      const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
    },

    /** Returns null if `text` was encrypted with another key or scope, or was altered. */
    decryptCredentials(text, scope) {
      const bytes = Buffer.from(text, 'base64');
      const tagEndIndex = IV_BYTE_COUNT + TAG_BYTE_COUNT;
      try {
        const decipher = createDecipheriv(ALGORITHM, encryptionKey, bytes.subarray(0, IV_BYTE_COUNT), {
          authTagLength: TAG_BYTE_COUNT,
        });
        decipher.setAAD(Buffer.from(scope)).setAuthTag(bytes.subarray(IV_BYTE_COUNT, tagEndIndex));
        return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(tagEndIndex)), decipher.final()]));
      } catch {
        return null;
      }
    },
  };
}
