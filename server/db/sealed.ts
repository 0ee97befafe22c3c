import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import type { receipts } from './schema';

/** Its row says which cipher sealed a text, so that no change to the text can pass it off as unauthenticated. */
type Cipher = typeof receipts.$inferSelect.cipher;

export const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const digestOf = (secret: string) => hash('sha512', secret);

/**
 * For text that may name someone and has to be kept where a deletion cannot find it.
 * It is stored encrypted under `secret`, in a row whose `key` is a hash of that secret.
 */
export const sealedBy = (secret: string) => sealedByDigest(digestOf(secret));

/** For when the secret is gone and only its digest was kept. */
export function sealedByDigest(hex: string) {
  const digest = Buffer.from(hex, 'hex');
  const ctrKey = digest.subarray(32);
  // With one key for both, CTR would read a GCM text without checking it.
  const gcmKey = hash('sha256', ctrKey, 'buffer');
  return {
    key: digest.toString('base64url', 0, 32),

    seal(text: string) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, gcmKey, iv);
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
    },

    /** Throws if the text was changed. */
    unseal(sealed: string, cipher: Cipher) {
      const bytes = Buffer.from(sealed, 'base64');
      // Nothing writes this form. No migration can reseal it, since the keys are not stored.
      if (cipher === 'aes-256-ctr')
        return createDecipheriv(cipher, ctrKey, bytes.subarray(0, 16)).update(bytes.subarray(16)).toString();

      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(cipher, gcmKey, iv, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
  };
}
