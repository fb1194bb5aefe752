import type { Period, Widget } from '@crm/core/dashboard';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const periodNames: Record<Period, MessageDescriptor> = {
  today: msg`Today`,
  d7: msg`7 days`,
  d30: msg`30 days`,
  thisMonth: msg`This month`,
  lastMonth: msg`Last month`,
};

interface WidgetKind {
  name: MessageDescriptor;
  /** Shows how things stand now, and so has no period. */
  isSnapshot?: boolean;
  isWide?: boolean;
}

export const widgetKinds: Record<Widget['type'], WidgetKind> = {
  wonValue: { name: msg`Won value` },
  newLeads: { name: msg`New leads` },
  conversionRate: { name: msg`Conversion rate` },
  customersWaiting: { name: msg`Customers waiting`, isSnapshot: true },
  openTasks: { name: msg`Open tasks`, isSnapshot: true },
  overdueTasks: { name: msg`Overdue tasks`, isSnapshot: true },
  firstReplyTime: { name: msg`Median first reply` },
  leadsByStage: { name: msg`Leads by stage`, isSnapshot: true, isWide: true },
  wonByMember: { name: msg`Won value by member`, isWide: true },
  wonBySource: { name: msg`Won value by source`, isWide: true },
};
