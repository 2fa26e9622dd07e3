import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { Credentials } from './provider';
import type { Link } from './tables';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyFrom = (secretKey: string) =>
  Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', 'provider credentials', 32));

/** The link's id is part of the seal, so credentials copied to another row do not open. */
export function sealCredentials(secretKey: string, linkId: string, credentials: Credentials) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFrom(secretKey), iv).setAAD(Buffer.from(linkId));
  const body = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64');
}

/** Null if they were sealed under another key, in which case the person has to connect again. */
export function openCredentials(
  secretKey: string,
  { id, sealedCredentials }: Pick<Link, 'id' | 'sealedCredentials'>,
): Credentials | null {
  const sealed = Buffer.from(sealedCredentials, 'base64');
  try {
    const decipher = createDecipheriv(CIPHER, keyFrom(secretKey), sealed.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(id))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    const body = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
    return JSON.parse(Buffer.concat([body, decipher.final()]).toString()) as Credentials;
  } catch {
    return null;
  }
}
