import { attachmentPath, mediaKindOf, type Attachment } from '@crm/core/messaging';
import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Image } from 'react-native';
import { useClient, useOutbox } from '@/data';
import { formatSize } from '@/i18n';
import { saveFile } from '@/platform/save-file';
import { Button, Dialog, ListRow, makeStyles, Pressable, ProgressBar, toast } from '@/ui';
import { VoiceNote } from './voice-note';

interface Source {
  uri: string;
  headers?: Record<string, string>;
}

interface AttachmentViewProps {
  messageId: string;
  attachment: Attachment;
}

export function AttachmentView({ messageId, attachment }: AttachmentViewProps): ReactNode {
  const { t } = useLingui();
  const { progress } = useClient().uploads;
  const upload = useSyncExternalStore(progress.subscribe, () =>
    progress.get()?.id === attachment.id ? progress.get() : null,
  );
  const source = useSource(messageId, attachment);
  const [isEnlarged, setEnlarged] = useState(false);
  const [brokenUri, setBrokenUri] = useState<string>();
  const styles = useStyles();
  const { name } = attachment;
  if (!source) return null;
  const kind = brokenUri === source.uri ? 'file' : mediaKindOf(attachment.mime);
  const save = () => saveFile(source, name).catch(() => toast(t`${name} could not be fetched.`));
  return (
    <>
      {kind === 'image' && (
        <Pressable aria-label={t`Enlarge ${name}`} onPress={() => setEnlarged(true)}>
          <Image
            source={source}
            aria-label={name}
            onError={() => setBrokenUri(source.uri)}
            style={styles.preview}
          />
        </Pressable>
      )}
      {kind === 'audio' && <VoiceNote source={source} duration={attachment.duration} />}
      {(kind === 'file' || kind === 'video') && (
        <ListRow
          icon={Download}
          title={name}
          subtitle={formatSize(attachment.size)}
          onPress={save}
          style={styles.file}
        />
      )}
      {upload && <ProgressBar label={t`Uploading ${name}`} progress={upload.fraction} />}
      {isEnlarged && (
        <Dialog
          title={name}
          width={880}
          onClose={() => setEnlarged(false)}
          actions={<Button icon={Download} label={t`Save`} onPress={save} />}
        >
          <Image source={source} aria-label={name} resizeMode="contain" style={styles.enlarged} />
        </Dialog>
      )}
    </>
  );
}

/** The device's own copy while the message waits in the outbox, and after that the server's. */
function useSource(messageId: string, attachment: Attachment): Source | undefined {
  const { api, uploads } = useClient();
  const isWaiting = useOutbox().waiting.some(
    ({ input }) => (input as { id?: string }).id === messageId,
  );
  const [localUri, setLocalUri] = useState<string>();
  useEffect(() => {
    if (isWaiting) void uploads.files.uriOf(attachment.id).then(setLocalUri);
  }, [isWaiting, uploads, attachment.id]);
  if (isWaiting) return localUri ? { uri: localUri } : undefined;
  const uri = api.baseUrl + attachmentPath(messageId, attachment);
  return 'authorization' in api.headers ? { uri, headers: api.headers } : { uri };
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  preview: {
    width: 240,
    maxWidth: '100%',
    height: 180,
    borderRadius: radius.md,
    backgroundColor: colors.hover,
  },
  enlarged: { width: '100%', height: 480 },
  file: {
    minWidth: 200,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.hover,
  },
}));
