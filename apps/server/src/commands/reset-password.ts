import { emailSchema } from '@crm/core/values';
import { issueLink } from '../auth/links.ts';
import { systemClock } from '../clock.ts';
import { parseConfig, readEnvironment } from '../config/config.ts';
import { openDatabase } from '../db/open.ts';
import { httpUrl } from '../http/addresses.ts';
import { createLog } from '../log.ts';
import { StartupError } from '../startup-error.ts';

/** Prints a link, so that the new password is chosen by its user and is in no shell history. */
export async function resetPassword(typedEmail = ''): Promise<void> {
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email) throw new StartupError('Name the user: messenger-sales-crm reset-password <e-mail>');
  const config = parseConfig(readEnvironment());
  const database = await openDatabase(config, createLog('error'));
  try {
    const { url } = await database.write(async (transaction) => {
      const user = await transaction.db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      if (!user) throw new StartupError(`No user has the address ${email}.`);
      const baseUrl = config.publicUrl ?? httpUrl(config.host, config.port);
      return issueLink(transaction, {
        kind: 'reset',
        ids: [user.id],
        baseUrl,
        now: systemClock.now(),
      });
    });
    console.log(`Give ${email} this link. It works once, within the hour:\n${url}`);
  } finally {
    await database.close();
  }
}
