import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { pageAddress } from '@/platform/page-address';
import { FormTextField } from '@/ui';

export function ServerField({
  control,
}: {
  control: Control<Record<string, string>, unknown, object>;
}): ReactNode {
  const { t } = useLingui();
  if (pageAddress()) return null;
  return (
    <FormTextField
      control={control}
      name="server"
      kind="url"
      label={t`Server address`}
      hint={t`Where your team opens the app in a browser, or the set-up link.`}
    />
  );
}
