import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Transaction } from '../db/database.ts';
import type { Services } from '../services.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

interface ConnectionCredentials {
  accountId: string;
  connectionId: string;
  credentials: unknown;
}

/** Encrypts them, so that a copy of the database alone opens no one's mailbox or messenger. */
export async function saveCredentials(
  { secrets }: Services,
  { db }: Transaction,
  { accountId, connectionId, credentials }: ConnectionCredentials,
): Promise<void> {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(CIPHER, secrets.storageKey, nonce).setAAD(
    Buffer.from(connectionId),
  );
  const parts = [
    nonce,
    cipher.update(JSON.stringify(credentials)),
    cipher.final(),
    cipher.getAuthTag(),
  ];
  const sealed = Buffer.concat(parts).toString('base64');
  await db
    .insertInto('connectionSecrets')
    .values({ accountId, connectionId, sealed })
    .onConflict((conflict) => conflict.column('connectionId').doUpdateSet({ sealed }))
    .execute();
}

/** By the connection's id alone, which is all that a provider's webhook names. */
export async function readCredentials(
  { secrets, database }: Services,
  connectionId: string,
): Promise<ConnectionCredentials | undefined> {
  const row = await database.query
    .selectFrom('connectionSecrets')
    .select(['accountId', 'sealed'])
    .where('connectionId', '=', connectionId)
    .executeTakeFirst();
  if (!row) return undefined;

  const sealed = Buffer.from(row.sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, secrets.storageKey, sealed.subarray(0, NONCE_LENGTH))
    .setAAD(Buffer.from(connectionId))
    .setAuthTag(sealed.subarray(-TAG_LENGTH));
  const json = Buffer.concat([
    decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)),
    decipher.final(),
  ]);
  return { accountId: row.accountId, connectionId, credentials: JSON.parse(json.toString()) };
}
