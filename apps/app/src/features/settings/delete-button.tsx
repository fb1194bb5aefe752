import type { deleteTemplate } from '@crm/core/templates';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useMutate } from '@/data';
import { Button, confirm } from '@/ui';

interface DeleteButtonProps {
  item: { id: string; name: string };
  /** Any that takes just an id. */
  mutation: typeof deleteTemplate;
  message?: string;
  onDeleted: () => void;
}

export function DeleteButton({
  item: { id, name },
  mutation,
  message,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  async function remove() {
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      message,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (isConfirmed && (await mutate(mutation, { id }))) onDeleted();
  }
  return <Button label={t`Delete`} variant="danger" onPress={remove} />;
}
