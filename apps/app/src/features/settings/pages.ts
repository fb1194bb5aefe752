import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Bot from 'lucide-react-native/icons/bot';
import Building from 'lucide-react-native/icons/building';
import Cable from 'lucide-react-native/icons/cable';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '@/ui';

interface SettingsPageLink {
  /** The route under `app/(app)/(tabs)/settings`. */
  name: string;
  title: MessageDescriptor;
  icon: Glyph;
  adminOnly?: boolean;
}

export const settingsPages: readonly SettingsPageLink[] = [
  { name: 'profile', title: msg`Profile`, icon: UserRound },
  { name: 'account', title: msg`Account`, icon: Building, adminOnly: true },
  { name: 'team', title: msg`Team`, icon: Users, adminOnly: true },
  { name: 'answering', title: msg`Hours and assignment`, icon: Timer, adminOnly: true },
  { name: 'pipelines', title: msg`Pipelines and stages`, icon: SquareKanban, adminOnly: true },
  { name: 'fields', title: msg`Custom fields`, icon: TextCursorInput, adminOnly: true },
  { name: 'templates', title: msg`Templates`, icon: FileText },
  { name: 'bots', title: msg`Bots`, icon: Bot, adminOnly: true },
  { name: 'channels', title: msg`Channels`, icon: Cable },
  { name: 'deleted', title: msg`Deleted leads`, icon: Trash, adminOnly: true },
  { name: 'api-keys', title: msg`API keys`, icon: KeyRound, adminOnly: true },
  { name: 'subscription', title: msg`Subscription`, icon: CreditCard },
];
