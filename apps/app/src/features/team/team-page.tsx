import { setRole, transferOwnership, updateAccount, type Member } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useMutate, useRows, useServerButton, useViewer } from '@/data';
import { SettingsPage } from '@/features/settings/settings-page';
import {
  Avatar,
  Badge,
  Button,
  confirm,
  IconButton,
  ListRow,
  Menu,
  Section,
  Switch,
  type MenuItem,
} from '@/ui';
import { InvitationLink, InviteDialog, RemoveDialog, type Invitation } from './team-dialogs';

export function TeamPage(): ReactNode {
  const { t } = useLingui();
  const mutate = useMutate();
  const { account } = useViewer();
  const members = useRows('members').filter(({ status }) => status !== 'removed');
  const [isInviting, setInviting] = useState(false);
  const [invitation, setInvitation] = useState<Invitation>();
  const [leaving, setLeaving] = useState<Member>();
  return (
    <SettingsPage
      name="team"
      actions={
        <Button icon={Plus} label={t`Invite`} variant="primary" onPress={() => setInviting(true)} />
      }
    >
      <Section>
        {members
          .sort((a, b) => a.name.localeCompare(b.name))
          .map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onInvited={setInvitation}
              onRemove={() => setLeaving(member)}
            />
          ))}
      </Section>
      <Switch
        label={t`Members see only their own and unassigned leads`}
        checked={account.ownLeadsOnly}
        onChange={(ownLeadsOnly) => mutate(updateAccount, { ownLeadsOnly })}
      />
      {isInviting && <InviteDialog onInvited={setInvitation} onClose={() => setInviting(false)} />}
      {invitation && <InvitationLink {...invitation} onClose={() => setInvitation(undefined)} />}
      {leaving && <RemoveDialog member={leaving} onClose={() => setLeaving(undefined)} />}
    </SettingsPage>
  );
}

interface MemberRowProps {
  member: Member;
  onInvited: (invitation: Invitation | undefined) => void;
  onRemove: () => void;
}

function MemberRow({ member, onInvited, onRemove }: MemberRowProps) {
  const { t } = useLingui();
  const mutate = useMutate();
  const press = useServerButton();
  const viewer = useViewer();
  const { id: memberId, name, email, role, status } = member;
  const { ownerUserId } = viewer.account;
  const isOwner = member.userId === ownerUserId;

  async function handOver() {
    const question = {
      title: t`Make ${name} the owner?`,
      message: t`You stay an admin, and only they can hand it back.`,
      confirmLabel: t`Hand over`,
    };
    if (await confirm(question)) await mutate(transferOwnership, { memberId });
  }

  const items: MenuItem[] =
    status === 'invited'
      ? [
          {
            label: t`Resend invitation`,
            onSelect: () =>
              void press<Invitation>('POST', '/invitations', { email, role }).then(onInvited),
          },
          {
            label: t`Revoke invitation`,
            destructive: true,
            onSelect: () => void press('DELETE', `/members/${memberId}`),
          },
        ]
      : [
          {
            label: role === 'admin' ? t`Make a member` : t`Make an admin`,
            onSelect: () =>
              void mutate(setRole, { memberId, role: role === 'admin' ? 'member' : 'admin' }),
          },
          {
            label: t`Hand the account over`,
            disabled: viewer.member.userId !== ownerUserId,
            onSelect: () => void handOver(),
          },
          { label: t`Remove from team`, destructive: true, onSelect: onRemove },
        ];
  const standing = isOwner
    ? t`Owner`
    : status === 'invited'
      ? t`Invited`
      : role === 'admin'
        ? t`Admin`
        : t`Member`;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        [name !== email && email, member.away && t`Away`].filter(Boolean).join(' · ') || undefined
      }
      trailing={
        <>
          <Badge label={standing} tone={status === 'invited' ? 'warning' : 'neutral'} />
          {!isOwner && (
            <Menu
              title={name}
              items={items}
              trigger={(props) => (
                <IconButton {...props} icon={Ellipsis} label={t`Options for ${name}`} />
              )}
            />
          )}
        </>
      }
    />
  );
}
