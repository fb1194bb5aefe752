import type { Client } from '@crm/client';
import type { BotEntry } from '@crm/core/automation';
import type { LostEdit } from '@crm/core/leads';
import type { Actor } from '@crm/core/mutation';
import type { CallLog, TimelineEntry } from '@crm/core/timeline';
import type { MessageDescriptor } from '@lingui/core';
import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bot from 'lucide-react-native/icons/bot';
import Merge from 'lucide-react-native/icons/merge';
import PenOff from 'lucide-react-native/icons/pen-off';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Sparkle from 'lucide-react-native/icons/sparkle';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { actionNames } from '@/features/automation/action-names';
import { formatMoney, formatTypedAmount, sentence } from '@/i18n';
import type { Glyph } from '@/ui';

type Replica = Client['replica'];

export const outcomeNames: Record<CallLog['outcome'], MessageDescriptor> = {
  connected: msg`Connected`,
  noAnswer: msg`No answer`,
  busy: msg`Busy`,
};

const fieldNames: Partial<Record<string, MessageDescriptor>> = {
  name: msg`Name`,
  company: msg`Company`,
  title: msg`Title`,
  value: msg`Value`,
  currency: msg`Currency`,
  lostReason: msg`Why it was lost`,
  ownerMemberId: msg`Owner`,
  notASale: msg`Not a sale`,
  doNotContact: msg`Do not contact`,
  text: msg`Task`,
};

export interface EventDescription {
  icon: Glyph;
  text: string;
  /** What a person wrote with it. */
  detail?: string | null;
}

/** Undefined for a message or a note, and for a kind that only a newer server knows. */
export function describeEvent(
  replica: Replica,
  entry: TimelineEntry,
): EventDescription | undefined {
  switch (entry.kind) {
    case 'created':
      return { icon: Sparkle, text: t`Lead created` };
    case 'stageChange': {
      const { fromStageName: from, toStageName: to } = entry;
      return entry.superseded
        ? { icon: PenOff, text: t`A move to ${to} gave way to a later one` }
        : { icon: ArrowRight, text: t`Moved from ${from} to ${to}` };
    }
    case 'assignment': {
      const name = replica.table('members').get(entry.ownerMemberId ?? '')?.name;
      return { icon: UserRound, text: name ? t`Assigned to ${name}` : t`Unassigned` };
    }
    case 'call': {
      const outcome = i18n._(outcomeNames[entry.outcome]);
      return entry.direction === 'out'
        ? { icon: PhoneOutgoing, text: t`Call made: ${outcome}`, detail: entry.note }
        : { icon: PhoneIncoming, text: t`Call received: ${outcome}`, detail: entry.note };
    }
    case 'merge': {
      const { name, company, joined } = entry;
      const facts = [company, joined?.title, joined && formatMoney(joined.value, joined.currency)];
      return {
        icon: Merge,
        text: t`Merged from ${name}`,
        detail: facts.filter(Boolean).join(' · '),
      };
    }
    case 'bot':
      return describeBotEvent(entry);
    case 'rule': {
      const { ruleName, failure } = entry;
      const action = i18n._(actionNames[entry.action]);
      return failure
        ? {
            icon: ZapOff,
            text: t`The rule “${ruleName}” could not: ${action}`,
            detail: sentence(failure),
          }
        : { icon: Zap, text: t`The rule “${ruleName}” ran: ${action}` };
    }
    case 'lostEdit':
      return describeLostEdit(replica, entry);
    default:
      return undefined;
  }
}

function describeBotEvent({ botName: name, event, reason }: BotEntry): EventDescription {
  const texts = {
    started: t`The bot “${name}” started`,
    finished: t`The bot “${name}” finished`,
    stopped: t`The bot “${name}” was stopped`,
    failed: t`The bot “${name}” could not go on`,
  };
  return { icon: Bot, text: texts[event], detail: reason && sentence(reason) };
}

function describeLostEdit(replica: Replica, { field, value }: LostEdit): EventDescription {
  const known = fieldNames[field];
  const name = known
    ? i18n._(known)
    : (replica.table('customFields').get(field)?.name ?? t`A field`);
  const shown =
    field === 'value'
      ? formatTypedAmount(Number(value))
      : (replica.table('members').get(String(value))?.name ?? value);
  return {
    icon: PenOff,
    text: t`An edit to “${name}” gave way to a later one`,
    detail: typeof shown === 'boolean' ? null : shown?.toString(),
  };
}

/** Undefined for the customer and the server, which history need not name. */
export function nameOfActor(replica: Replica, actor: Actor): string | undefined {
  switch (actor.type) {
    case 'member':
      return replica.table('members').get(actor.id)?.name;
    case 'bot':
      return t`Bot`;
    case 'rule':
      return replica.table('rules').get(actor.id)?.name ?? t`Rule`;
    case 'import':
      return t`Import`;
    case 'api':
      return t`API`;
    default:
      return undefined;
  }
}
