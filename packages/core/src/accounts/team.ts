import { z } from 'zod';
import { assignLead } from '../leads/edit-lead.ts';
import { isOpen } from '../leads/lead.ts';
import type { Context } from '../mutation/context.ts';
import { defineMutation } from '../mutation/mutation.ts';
import { adminsOnly, serverOnly } from '../mutation/permissions.ts';
import { invalid, Refusal } from '../mutation/refusal.ts';
import { emailSchema } from '../values/email.ts';
import { idSchema } from '../values/id.ts';
import { nameSchema, optional, textSchema } from '../values/text.ts';
import { roles, type Member } from './account.ts';
import { requireAssignee } from './members.ts';

const MAX_MEMBERS = 200;

export const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(roles).default('member'),
});

/** Inviting again, to resend or after a removal, keeps the member and so their history. */
export const inviteMember = defineMutation({
  name: 'inviteMember',
  input: invitationSchema,
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { email, role }): Promise<Member> {
    const members = await context.store.all('members');
    const known = members.find((member) => member.email === email);
    if (known?.status === 'active')
      throw invalid('email', /* i18n */ 'This person is on the team already.');
    if (
      members.filter((member) => member !== known && member.status !== 'removed').length >=
      MAX_MEMBERS
    ) {
      throw new Refusal('conflict', /* i18n */ 'An account takes at most 200 members.');
    }
    const fresh = {
      id: context.newId(),
      userId: null,
      name: email,
      email,
      away: false,
      signature: null,
    };
    const member: Member = { ...(known ?? fresh), role, status: 'invited' };
    context.store.put('members', member);
    return member;
  },
});

export const admitMember = defineMutation({
  name: 'admitMember',
  input: z.object({ memberId: idSchema, userId: idSchema, name: nameSchema }),
  permission: serverOnly,
  offline: 'refuse',
  async run(context, { memberId, userId, name }): Promise<void> {
    const member = await requireMember(context, memberId);
    context.store.put('members', { ...member, userId, name, status: 'active' });
  },
});

/** Also revokes an invitation. With no `reassignTo`, open leads are unassigned and tasks go to the owner. */
export const removeMember = defineMutation({
  name: 'removeMember',
  input: z.object({ memberId: idSchema, reassignTo: idSchema.optional() }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { memberId, reassignTo }): Promise<void> {
    const { store, account } = context;
    const member = await requireOtherThanOwner(context, memberId);
    store.put('members', { ...member, status: 'removed' });
    if (reassignTo) await requireAssignee(store, reassignTo, 'reassignTo');

    for (const lead of await store.find('leads', 'ownerMemberId', memberId)) {
      if (isOpen(lead))
        await assignLead.run(context, { leadId: lead.id, ownerMemberId: reassignTo ?? null });
    }
    const owner = (await store.all('members')).find(({ userId }) => userId === account.ownerUserId);
    const assigneeMemberId = reassignTo ?? owner?.id ?? memberId;
    for (const task of await store.find('tasks', 'assigneeMemberId', memberId)) {
      if (!task.done) store.put('tasks', { ...task, assigneeMemberId });
    }
  },
});

export const setRole = defineMutation({
  name: 'setRole',
  input: z.object({ memberId: idSchema, role: z.enum(roles) }),
  permission: adminsOnly,
  offline: 'refuse',
  async run(context, { memberId, role }): Promise<Member> {
    const member = { ...(await requireOtherThanOwner(context, memberId)), role };
    context.store.put('members', member);
    return member;
  },
});

export const transferOwnership = defineMutation({
  name: 'transferOwnership',
  input: z.object({ memberId: idSchema }),
  permission: ({ account, member }) => member?.userId === account.ownerUserId,
  offline: 'refuse',
  async run({ store, account }, { memberId }): Promise<void> {
    const heir = await requireAssignee(store, memberId, 'memberId');
    store.put('members', { ...heir, role: 'admin' });
    store.put('accounts', { ...account, ownerUserId: heir.userId ?? account.ownerUserId });
  },
});

export const updateProfile = defineMutation({
  name: 'updateProfile',
  input: z.object({
    name: nameSchema.exactOptional(),
    away: z.boolean().exactOptional(),
    signature: optional(
      textSchema.max(1000, /* i18n */ 'Use at most 1,000 characters.'),
    ).optional(),
  }),
  permission: ({ member }) => member !== null,
  offline: 'refuse',
  async run(context, { signature, ...profile }): Promise<Member> {
    const before = await requireMember(context, context.member?.id ?? '');
    const member = { ...before, ...profile, ...(signature !== undefined && { signature }) };
    context.store.put('members', member);
    return member;
  },
});

async function requireMember({ store }: Context, id: string): Promise<Member> {
  const member = await store.get('members', id);
  if (member && member.status !== 'removed') return member;
  throw new Refusal('notFound', /* i18n */ 'This member does not exist.');
}

async function requireOtherThanOwner(context: Context, id: string): Promise<Member> {
  const member = await requireMember(context, id);
  if (member.userId !== context.account.ownerUserId) return member;
  throw new Refusal('conflict', /* i18n */ 'The owner must hand the account over first.');
}
