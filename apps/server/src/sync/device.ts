import type { Device } from '@crm/core/sync';
import type { Session } from '../auth/sessions.ts';

/** Tabs share one cookie, so a tab can outlive its sign-in and find itself under someone else's. */
export function isOwnDevice(session: Session, { accountId, memberId }: Device): boolean {
  return session.accountId === accountId && session.memberId === memberId;
}
