import { sign, unsign } from '@fastify/cookie';

// A plain HMAC, checked in place. A JWT library would check it on the thread pool, where every
// request would queue behind the password hashes of whoever is signing in.

/** Returns a token that is safe in a URL. Anyone can read its claims; no one can change them. */
export function signClaims(key: Buffer, claims: unknown): string {
  return Buffer.from(sign(JSON.stringify(claims), key)).toString('base64url');
}

/** Undefined unless `key` signed them. Each key signs one type of claims. */
export function readClaims(key: Buffer, token: string): unknown {
  const { valid, value } = unsign(Buffer.from(token, 'base64url').toString(), key);
  return valid ? JSON.parse(value) : undefined;
}
