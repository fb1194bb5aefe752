import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { usePathname } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState, type ComponentType } from 'react';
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
  { name: 'inbox', title: msg`Inbox`, icon: MessagesSquare },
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
