import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

/** OWASP's recommended cost for Argon2id. Each hash records its own, so this can be raised. */
const COST = { memory: 19_456, passes: 2, parallelism: 1 };

interface StoredHash {
  cost: typeof COST;
  salt: string;
  hash: string;
}

function derive(password: string, salt: string, cost: typeof COST): Promise<Buffer> {
  // Keyboards differ in how they encode the same accented letter.
  const message = password.normalize('NFKC');
  return promisify(argon2)('argon2id', { ...cost, message, nonce: salt, tagLength: 32 });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64');
  const hash = (await derive(password, salt, COST)).toString('base64');
  return JSON.stringify({ cost: COST, salt, hash } satisfies StoredHash);
}

/** Takes as long without a stored hash, so that its speed does not tell who has an account. */
export async function verifyPassword(
  password: string,
  stored: string | undefined,
): Promise<boolean> {
  if (stored === undefined) return hashPassword(password).then(() => false);
  const { cost, salt, hash } = JSON.parse(stored) as StoredHash;
  return timingSafeEqual(await derive(password, salt, cost), Buffer.from(hash, 'base64'));
}
