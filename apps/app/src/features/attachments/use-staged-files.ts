import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS, type Attachment } from '@crm/core/messaging';
import { newId, truncate } from '@crm/core/values';
import { useLingui } from '@lingui/react/macro';
import { failureOf, useClient, useDraft } from '@/data';
import { useSentence } from '@/i18n';
import { sizeOf } from '@/platform/device-files';
import type { PickedFile } from '@/platform/pick-files';
import { toast } from '@/ui';

export interface StagedFiles {
  attachments: Attachment[];
  add: (files: PickedFile[]) => Promise<void>;
  remove: (id: string) => void;
  /** After sending, when the files belong to the outbox. */
  handOver: () => void;
}

/** The files of a half-written message. They are on the disk at once, so they survive with its text. */
export function useStagedFiles(conversationId: string): StagedFiles {
  const { t } = useLingui();
  const sentence = useSentence();
  const { files } = useClient().uploads;
  const [saved, save] = useDraft(`files/${conversationId}`);
  const parse = (text: string) => (text ? (JSON.parse(text) as Attachment[]) : []);
  const attachments = parse(saved);

  async function stage({ uri, name, mime, duration }: PickedFile): Promise<void> {
    const size = await sizeOf(uri);
    if (size > MAX_ATTACHMENT_BYTES) {
      toast(t`${name} is too large. A file can be at most 16 MB.`);
      return;
    }
    const attachment = { id: newId(), name: truncate(name, 255), mime, size, duration };
    await files.keep(attachment.id, uri);
    save((latest) => JSON.stringify([...parse(latest), attachment]));
  }

  return {
    attachments,
    async add(picked): Promise<void> {
      if (attachments.length + picked.length > MAX_ATTACHMENTS) {
        toast(t`Attach at most 10 files to a message.`);
        return;
      }
      for (const file of picked)
        await stage(file).catch((error: unknown) => toast(sentence(failureOf(error))));
    },
    remove(id) {
      save(JSON.stringify(attachments.filter((attachment) => attachment.id !== id)));
      void files.discard(id);
    },
    handOver: () => save(''),
  };
}
