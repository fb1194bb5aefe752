import {
  MAX_ATTACHMENT_BYTES,
  mediaKindOf,
  requireMessage,
  type Attachment,
} from '@crm/core/messaging';
import { DAY, idSchema } from '@crm/core/values';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type {} from '@fastify/compress';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { notFound } from '../http/problem.ts';
import { defineJob } from '../jobs/job.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';

/** Longer than a device is likely to stay away between uploading a file and pushing its message. */
const UNCLAIMED_LIFETIME = 30 * DAY;

const params = z.object({ messageId: idSchema, id: idSchema });

/** Removes the files of a message that was erased, or never came. */
const dropOrphanedFiles = defineJob({
  kind: 'dropOrphanedFiles',
  payload: z.object({ messageId: idSchema }),
  async run({ ledger, files }, { messageId }, { accountId }) {
    const message = await ledger.read({ accountId }, ({ store }) =>
      store.get('timeline', messageId),
    );
    if (!message) await files.removeAll({ accountId, messageId });
  },
});

export const files: Subject = {
  routes: fileRoutes,
  jobs: [dropOrphanedFiles],
  reactions: {
    async messagesErased({ transaction, accountId }, { messages }) {
      for (const { id: messageId, attachments } of messages) {
        if (attachments.length > 0)
          await dropOrphanedFiles.schedule(
            transaction,
            { messageId },
            { accountId, key: messageId },
          );
      }
    },
  },
};

/** Stores a file ahead of its message. It is removed again if the message does not follow. */
export async function storeFile(
  services: Services,
  key: { accountId: string } & z.output<typeof params>,
  content: Buffer,
): Promise<void> {
  const { accountId, messageId } = key;
  const runAt = services.clock.now() + UNCLAIMED_LIFETIME;
  await services.database.write((transaction) =>
    dropOrphanedFiles.schedule(transaction, { messageId }, { accountId, runAt, key: messageId }),
  );
  await services.files.put(key, content);
}

function fileRoutes(api: Api, services: Services): void {
  const { ledger } = services;
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, content, done) =>
    done(null, content),
  );

  api.put(
    '/messages/:messageId/files/:id',
    {
      bodyLimit: MAX_ATTACHMENT_BYTES,
      schema: {
        summary: 'Upload an attachment of up to 16 MB, before sending its message',
        params,
      },
    },
    async ({ session, params, body }, reply) => {
      // Once the message exists its files never change, and a repeated upload is harmless.
      const message = await ledger.read(session, ({ store }) =>
        store.get('timeline', params.messageId),
      );
      if (!message)
        await storeFile(
          services,
          { ...session, ...params },
          (body as Buffer | undefined) ?? Buffer.alloc(0),
        );
      return reply.code(204).send();
    },
  );

  api.get(
    '/messages/:messageId/files/:id',
    { compress: false, schema: { summary: 'Download an attachment', params } },
    async ({ session, params, headers }, reply) => {
      const { message } = await ledger.read(session, (snapshot) =>
        requireMessage(snapshot, params.messageId),
      );
      const attachment = message.attachments.find(({ id }) => id === params.id);
      const content = attachment && (await services.files.get({ ...session, ...params }));
      if (!content) throw notFound('file');
      return sendInert(reply, attachment, content, headers.range);
    },
  );
}

/** Whatever the file holds, a browser shows it as a picture or a sound, or else saves it. */
function sendInert(
  reply: FastifyReply,
  { name, mime }: Attachment,
  content: Buffer,
  range = '',
): FastifyReply {
  const isShown = mediaKindOf(mime) !== 'file';
  const filename = encodeURIComponent(name.toWellFormed()).replace(/['()*]/g, '_');
  reply.headers({
    'content-type': isShown ? mime : 'application/octet-stream',
    'content-disposition': `${isShown ? 'inline' : 'attachment'}; filename*=UTF-8''${filename}`,
    'content-security-policy': "default-src 'none'; sandbox",
    'accept-ranges': 'bytes',
  });
  // Safari plays a sound only from a server that answers ranges.
  const ranges = parseRange(content.length, range, { combine: true });
  const [part] = Array.isArray(ranges) && ranges.length === 1 ? ranges : [];
  if (!part) return reply.send(content);
  reply.code(206).header('content-range', `bytes ${part.start}-${part.end}/${content.length}`);
  return reply.send(content.subarray(part.start, part.end + 1));
}
