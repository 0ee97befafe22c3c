import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

/**
 * For text that may name someone and has to be kept where a deletion cannot find it.
 * It is stored encrypted under `secret`, in a row whose `key` is a hash of that secret.
 */
export function sealedBy(secret: string) {
  const digest = hash('sha512', secret, 'buffer');
  const cipherKey = digest.subarray(32);
  return {
    key: digest.toString('base64url', 0, 32),

    seal(text: string) {
      const iv = randomBytes(IV_BYTES);
      return Buffer.concat([iv, createCipheriv(CIPHER, cipherKey, iv).update(text)]).toString('base64');
    },

    unseal(sealed: string) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, IV_BYTES));
      return decipher.update(bytes.subarray(IV_BYTES)).toString();
    },
  };
}
