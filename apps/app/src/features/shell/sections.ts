import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { usePathname } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState, type ComponentType } from 'react';
import { UnreadBadge } from '@/features/inbox/inbox-alerts';
import type { Glyph } from '@/ui';

export interface Section {
  /** The route under `app/(app)/(tabs)`, and so the first part of the URL. */
  name: string;
  title: MessageDescriptor;
  icon: Glyph;
  Badge?: ComponentType;
}

export const sections: readonly [Section, ...Section[]] = [
  { name: 'pipeline', title: msg`Pipeline`, icon: SquareKanban },
  { name: 'inbox', title: msg`Inbox`, icon: MessagesSquare, Badge: UnreadBadge },
  { name: 'tasks', title: msg`Tasks`, icon: SquareCheckBig },
  { name: 'dashboard', title: msg`Dashboard`, icon: ChartColumn },
  { name: 'settings', title: msg`Settings`, icon: Settings },
];

/** The section on screen. A lead belongs to none, and opens over the one that was there. */
export function useCurrentSection(): Section {
  const [, name] = usePathname().split('/');
  const named = sections.find((section) => section.name === name);
  const [latest, setLatest] = useState(named ?? sections[0]);
  if (named && named !== latest) setLatest(named);
  return named ?? latest;
}
