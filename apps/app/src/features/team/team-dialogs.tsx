import { invitationSchema, type Member } from '@crm/core/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormDialog, useServerAction } from '@/data';
import { useMemberOptions } from '@/features/lead/owner-options';
import { SecretDialog } from '@/features/settings/secret-dialog';
import { FormSelect, FormTextField, Text } from '@/ui';

export interface Invitation {
  url: string;
  isMailed: boolean;
}

export function InviteDialog({
  onInvited,
  onClose,
}: {
  onInvited: (invitation: Invitation) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const call = useServerAction();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'member' },
  });
  const roles = [
    { value: 'member', label: t`Member` },
    { value: 'admin', label: t`Admin` },
  ];
  const invite = async (fields: object) => onInvited(await call('POST', '/invitations', fields));
  return (
    <FormDialog
      title={t`Invite someone`}
      form={form}
      submitLabel={t`Invite`}
      waitsForServer
      onSubmit={invite}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <FormTextField
            control={form.control}
            name="email"
            kind="email"
            label={t`E-mail`}
            autoFocus
            onSubmitEditing={submit}
          />
          <FormSelect
            control={form.control}
            name="role"
            label={t`Role`}
            hint={t`Admins also manage the team, stages and bots.`}
            options={roles}
          />
        </>
      )}
    </FormDialog>
  );
}

export function InvitationLink({
  url,
  isMailed,
  onClose,
}: Invitation & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const message = isMailed
    ? t`The invitation is on its way by e-mail. You can also pass on this link, which works once, for 7 days.`
    : t`This server sends no e-mail, so pass this link on yourself. It works once, for 7 days.`;
  return (
    <SecretDialog
      title={t`Invitation`}
      message={message}
      values={[{ label: t`Invitation link`, value: url }]}
      onClose={onClose}
    />
  );
}

export function RemoveDialog({
  member: { id, name },
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const call = useServerAction();
  const heirs = useMemberOptions().filter(({ value }) => value !== id);
  const form = useForm({ defaultValues: { reassignTo: heirs[0]?.value ?? '' } });
  const remove = ({ reassignTo }: { reassignTo: string }) =>
    call('DELETE', `/members/${id}${reassignTo && `?reassignTo=${reassignTo}`}`);
  return (
    <FormDialog
      title={t`Remove ${name}?`}
      form={form}
      submitLabel={t`Remove`}
      waitsForServer
      onSubmit={remove}
      onClose={onClose}
    >
      {() => (
        <>
          <Text>{t`They are signed out at once, and their devices forget this account. Their name stays on the history.`}</Text>
          <FormSelect
            control={form.control}
            name="reassignTo"
            label={t`Their open leads and tasks go to`}
            options={[...heirs, { value: '', label: t`Nobody; tasks to the owner` }]}
          />
        </>
      )}
    </FormDialog>
  );
}
