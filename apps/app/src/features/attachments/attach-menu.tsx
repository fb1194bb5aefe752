import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import FileIcon from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { pickDocuments, pickFromLibrary, takePhoto } from '@/platform/pick-files';
import { Chip, IconButton, Menu, Row, toast, useLayout } from '@/ui';
import type { StagedFiles } from './use-staged-files';

export function AttachMenu({ add }: StagedFiles): ReactNode {
  const { t } = useLingui();
  const { isTouch } = useLayout();
  const addDocuments = () => void pickDocuments().then(add);
  if (!isTouch) return <IconButton icon={Paperclip} label={t`Attach`} onPress={addDocuments} />;

  async function addPhoto() {
    const photos = await takePhoto();
    if (photos) await add(photos);
    else toast(t`Allow the camera in your device’s settings to take a photo.`);
  }
  return (
    <Menu
      title={t`Attach`}
      items={[
        { label: t`Camera`, icon: Camera, onSelect: () => void addPhoto() },
        { label: t`Photo library`, icon: Images, onSelect: () => void pickFromLibrary().then(add) },
        { label: t`File`, icon: FileIcon, detail: t`Up to 16 MB`, onSelect: addDocuments },
      ]}
      trigger={(props) => <IconButton {...props} icon={Paperclip} label={t`Attach`} />}
    />
  );
}

export function StagedList({ attachments, remove }: StagedFiles): ReactNode {
  const { t } = useLingui();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {attachments.map(({ id, name }) => (
        <Chip
          key={id}
          selected
          icon={X}
          label={name}
          aria-label={t`Remove ${name}`}
          onPress={() => remove(id)}
        />
      ))}
    </Row>
  );
}
