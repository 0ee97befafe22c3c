import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

export const digestOf = (secret: string) => hash('sha512', secret);

/**
 * For text that may name someone and has to be kept where a deletion cannot find it.
 * It is stored encrypted under `secret`, in a row whose `key` is a hash of that secret.
 */
export const sealedBy = (secret: string) => sealedByDigest(digestOf(secret));

/** For when the secret is gone and only its digest was kept. */
export function sealedByDigest(hex: string) {
  const digest = Buffer.from(hex, 'hex');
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
