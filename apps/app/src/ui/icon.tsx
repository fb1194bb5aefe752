import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export type Glyph = LucideIcon;

interface IconProps {
  /** Imported alone, as `lucide-react-native/icons/plus`: the package's index holds every icon. */
  icon: Glyph;
  color?: ColorName;
  size?: number;
  /** Only for an icon that says something the text beside it does not. */
  label?: string;
}

export function Icon({ icon: Drawing, color = 'muted', size, label }: IconProps): ReactNode {
  const { colors, layout } = useTheme();
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Drawing color={colors[color]} size={size ?? (layout.isTouch ? 20 : 16)} strokeWidth={1.9} />
    </View>
  );
}
