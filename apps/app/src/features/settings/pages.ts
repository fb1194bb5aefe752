import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Glyph } from '@/ui';

export interface SettingsPageLink {
  /** The route under `app/(app)/(tabs)/settings`. */
  name: string;
  title: MessageDescriptor;
  icon: Glyph;
  adminOnly?: boolean;
}

export const settingsPages: readonly SettingsPageLink[] = [
  { name: 'profile', title: msg`Profile`, icon: UserRound },
];
