import { invalid } from '../mutation/refusal.ts';
import type { Reader } from '../store/store.ts';
import type { Member } from './account.ts';

/** The member that `field` gives work to. */
export async function requireAssignee(reader: Reader, id: string, field: string): Promise<Member> {
  const member = await reader.get('members', id);
  if (member?.status !== 'active') throw invalid(field, /* i18n */ 'Choose someone on the team.');
  return member;
}
