import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

export function Logo({ size = 28 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path
          d="M16 0a16 16 0 0 1 0 32H3a3 3 0 0 1-3-3V16A16 16 0 0 1 16 0z"
          fill={colors.accent}
        />
        <Path
          d="M10 21v-3M16 21v-6.5M22 21V11"
          stroke={colors.onAccent}
          strokeWidth={3.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
