import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts stored values. The format is the nonce, then the authentication tag, then the ciphertext. */
export class Cipher {
  constructor(private readonly key: Buffer) {}

  encryptBytes(plaintext: Buffer): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(ALGORITHM, this.key, nonce);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
  }

  decryptBytes(encrypted: Buffer): Buffer {
    const nonce = encrypted.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, this.key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(encrypted.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    return Buffer.concat([decipher.update(encrypted.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]);
  }

  encryptJson(value: unknown): Buffer {
    return this.encryptBytes(Buffer.from(JSON.stringify(value)));
  }

  decryptJson(encrypted: Buffer): unknown {
    return JSON.parse(this.decryptBytes(encrypted).toString());
  }
}
