import type { MessageStatus } from '@crm/core/messaging';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Icon, type ColorName, type Glyph } from '@/ui';

const marks: Partial<
  Record<MessageStatus, { icon: Glyph; name: MessageDescriptor; color?: ColorName }>
> = {
  cancelled: { icon: Ban, name: msg`Cancelled` },
  scheduled: { icon: CalendarClock, name: msg`Scheduled` },
  held: { icon: CirclePause, name: msg`Held`, color: 'warning' },
  queued: { icon: Clock, name: msg`Sending` },
  unknown: { icon: CircleAlert, name: msg`Not confirmed`, color: 'warning' },
  sent: { icon: Check, name: msg`Sent` },
  failed: { icon: CircleAlert, name: msg`Failed`, color: 'danger' },
  delivered: { icon: CheckCheck, name: msg`Delivered` },
  read: { icon: CheckCheck, name: msg`Read`, color: 'accent' },
};

export function StatusMark({ status }: { status: MessageStatus }): ReactNode {
  const { t } = useLingui();
  const mark = marks[status];
  return mark && <Icon icon={mark.icon} color={mark.color} size={15} label={t(mark.name)} />;
}
