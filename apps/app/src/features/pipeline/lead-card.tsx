import type { Lead } from '@crm/core/leads';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRow } from '@/data';
import { leadHref } from '@/features/shell/lead-route';
import { NextTaskBadge } from '@/features/tasks/next-task-badge';
import { formatMoney } from '@/i18n';
import { DragSource } from '@/platform/drag-source';
import { Avatar, Checkbox, CountBadge, IconButton, makeStyles, Pressable, Text } from '@/ui';
import { useBoard } from './board-context';
import { MoveMenu } from './move-menu';

export function LeadCard({ lead }: { lead: Lead }): ReactNode {
  const { t } = useLingui();
  const { drag, heldId, selection, select } = useBoard();
  const name = useRow('contacts', lead.contactId)?.name ?? '';
  const styles = useStyles();
  const isSelected = selection?.has(lead.id) ?? false;
  const action = selection
    ? { onPress: () => select([lead.id], !isSelected) }
    : { href: leadHref(lead.id) };
  return (
    <View style={[styles.slot, heldId === lead.id && styles.held]}>
      <DragSource
        onLift={(pointer, grip) => drag.lift(lead, pointer, grip)}
        onMove={drag.move}
        onEnd={drag.end}
      >
        <Pressable
          {...action}
          style={[styles.card, isSelected && styles.selected]}
          hoverStyle={styles.hovered}
        >
          <CardFace lead={lead} />
        </Pressable>
      </DragSource>
      <View style={styles.corner}>
        {selection ? (
          <Checkbox
            hideLabel
            label={t`Select ${name}`}
            checked={isSelected}
            onChange={(checked) => select([lead.id], checked)}
          />
        ) : (
          <MoveMenu
            lead={lead}
            trigger={(props) => (
              <IconButton {...props} icon={Ellipsis} label={t`Move ${name} to`} />
            )}
          />
        )}
      </View>
    </View>
  );
}

export function CardFace({ lead }: { lead: Lead }): ReactNode {
  const { t } = useLingui();
  const contact = useRow('contacts', lead.contactId);
  const owner = useRow('members', lead.ownerMemberId);
  const styles = useStyles();
  const about = [lead.title ?? contact?.company, ...lead.tags.map((tag) => `#${tag}`)]
    .filter(Boolean)
    .join(' · ');
  const ownerName = owner?.name;
  return (
    <View style={styles.face}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {contact?.name}
        </Text>
        {about !== '' && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {about}
          </Text>
        )}
      </View>
      <View style={styles.foot}>
        <Text
          variant="label"
          color={lead.value > 0 ? 'text' : 'muted'}
          tabular
          numberOfLines={1}
          style={styles.value}
        >
          {formatMoney(lead.value, lead.currency)}
        </Text>
        <NextTaskBadge lead={lead} />
        {lead.unreadCount > 0 && (
          <CountBadge
            count={lead.unreadCount}
            label={plural(lead.unreadCount, {
              one: '# unread message',
              other: '# unread messages',
            })}
          />
        )}
        <Avatar
          name={ownerName}
          size={22}
          label={ownerName ? t`Owner: ${ownerName}` : t`Unassigned`}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space, target }) => ({
  slot: { marginBottom: space.sm - 2 },
  held: { opacity: 0.35 },
  card: {
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadow.card,
  },
  hovered: { borderColor: colors.borderStrong },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  corner: { position: 'absolute', top: space.xxs, right: space.xxs },
  face: { gap: space.sm, padding: space.md, paddingVertical: space.sm + 2 },
  words: { paddingRight: target - space.sm },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm - 2 },
  value: { flex: 1 },
}));
