import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useShortcut } from '@/platform/shortcut';
import { Button, IconButton, useLayout } from '@/ui';
import { SearchDialog } from './search-dialog';

/** In a phone's header, or once in the desktop's sidebar. */
export function SearchButton(): ReactNode {
  const { t } = useLingui();
  const { isPhone } = useLayout();
  const [isOpen, setOpen] = useState(false);
  const open = () => setOpen(true);
  useShortcut('k', isPhone ? undefined : open);
  return (
    <>
      {isPhone ? (
        <IconButton icon={Search} label={t`Search`} onPress={open} />
      ) : (
        <Button icon={Search} label={t`Search`} onPress={open} />
      )}
      {isOpen && <SearchDialog onClose={() => setOpen(false)} />}
    </>
  );
}
