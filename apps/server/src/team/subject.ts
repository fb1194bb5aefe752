import {
  acceptanceSchema,
  invitationSchema,
  inviteMember,
  removeMember,
  setRole,
  transferOwnership,
  updateProfile,
} from '@crm/core/accounts';
import { forbidden } from '@crm/core/mutation';
import { z } from 'zod';
import { memberResource } from '../accounts/resources.ts';
import { cookie, handOver, newSessionResource } from '../auth/hand-over.ts';
import { issueLink } from '../auth/links.ts';
import { endSession, requirePerson } from '../auth/sessions.ts';
import { spendAttempt } from '../auth/throttle.ts';
import { publicUrl } from '../http/addresses.ts';
import type { Api } from '../http/api.ts';
import { idParameter } from '../http/fields.ts';
import { systemMailJob } from '../mail/subject.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';
import { acceptInvitation, readInvitation } from './accept.ts';

export const team: Subject = {
  routes(api, services) {
    invitationRoutes(api, services);
    memberRoutes(api, services);
  },
};

function invitationRoutes(api: Api, services: Services): void {
  const { ledger, config, mail } = services;

  api.post(
    '/invitations',
    {
      schema: {
        summary: 'Invite someone, or invite them again with a new link (admins)',
        body: invitationSchema,
        response: {
          201: z.object({
            url: z.string(),
            token: z.string(),
            memberId: z.string(),
            isMailed: z.boolean(),
          }),
        },
      },
    },
    async (request, reply) => {
      const { session, body } = request;
      // Otherwise a trial account could have this server mail anyone, without end.
      await spendAttempt(services, [{ subject: ['invite', session.memberId], attempts: 50 }]);
      const invitation = await ledger.commit(session, async (change) => {
        const { transaction, account, accountId, now } = change;
        const { id: memberId, email: to } = await change.run(inviteMember, body);
        const link = await issueLink(transaction, {
          kind: 'invitation',
          ids: [accountId, memberId],
          baseUrl: publicUrl(config, request),
          now,
        });
        const text = `${change.member?.name} has invited you to ${account.companyName} on Messenger Sales CRM. Join within 7 days:\n\n${link.url}`;
        await systemMailJob.schedule(
          transaction,
          { to, subject: `Join ${account.companyName}`, text },
          { accountId },
        );
        return { ...link, memberId, isMailed: mail.delivers };
      });
      return reply.code(201).send(invitation);
    },
  );

  api.post(
    '/invitations/preview',
    {
      config: { public: true },
      schema: {
        summary: 'Tell who an invitation is for',
        body: acceptanceSchema.pick({ token: true }),
        response: {
          200: z.object({ email: z.string(), companyName: z.string(), hasPassword: z.boolean() }),
        },
      },
    },
    ({ body }) => readInvitation(services, body.token),
  );

  api.post(
    '/invitations/accept',
    {
      config: { public: true },
      schema: {
        summary: 'Join, with a new password or your current one',
        body: acceptanceSchema.extend({ cookie }),
        response: { 200: newSessionResource },
      },
    },
    async ({ body, ip, headers }, reply) =>
      handOver(
        services,
        await acceptInvitation(services, body, { ip, userAgent: headers['user-agent'] }),
        reply,
        body.cookie,
      ),
  );
}

function memberRoutes(api: Api, { ledger }: Services): void {
  api.patch(
    '/profile',
    {
      schema: {
        summary: 'Change your name, signature or whether you are away',
        body: updateProfile.input.strict(),
        response: { 200: memberResource },
      },
    },
    async ({ session, body }) => ({
      ...(await ledger.run(session, updateProfile, body)),
      accountId: session.accountId,
    }),
  );

  api.patch(
    '/members/:id',
    {
      schema: {
        summary: "Set a member's role (admins)",
        params: idParameter,
        body: setRole.input.pick({ role: true }).strict(),
        response: { 200: memberResource },
      },
    },
    async ({ session, params, body }) => ({
      ...(await ledger.run(session, setRole, { ...body, memberId: params.id })),
      accountId: session.accountId,
    }),
  );

  api.delete(
    '/members/:id',
    {
      schema: {
        summary: 'Remove a member, or revoke an invitation (admins)',
        params: idParameter,
        querystring: removeMember.input.pick({ reassignTo: true }),
      },
    },
    async ({ session, params: { id: memberId }, query }, reply) => {
      await ledger.commit(session, async (change) => {
        const { transaction, accountId } = change;
        // Even an expired account must be able to shut someone out, so the server does it for the admin.
        if (!removeMember.permission(change)) throw forbidden();
        await change.run(removeMember, { ...query, memberId }, { member: null });
        await transaction.db
          .deleteFrom('links')
          .where('subject', '=', `invitation/${accountId}/${memberId}`)
          .execute();
        const sessions = await transaction.db
          .selectFrom('sessions')
          .select('id')
          .where('accountId', '=', accountId)
          .where('memberId', '=', memberId)
          .execute();
        for (const { id } of sessions) await endSession(transaction, id);
      });
      return reply.code(204).send();
    },
  );

  api.post(
    '/account/owner',
    { schema: { summary: 'Hand the account over (the owner)', body: transferOwnership.input } },
    async ({ session, body }, reply) => {
      await ledger.run(requirePerson(session), transferOwnership, body);
      return reply.code(204).send();
    },
  );
}
