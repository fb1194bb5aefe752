import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

const BUBBLE = 'M8 1.5a6.5 6.5 0 0 1 0 13H2.5a1 1 0 0 1-1-1V8A6.5 6.5 0 0 1 8 1.5z';

/** A slice of a pie of radius 4, clockwise from the top. A whole turn would draw no arc. */
function slice(progress: number) {
  const angle = Math.min(progress, 0.999) * 2 * Math.PI;
  const isLarge = Number(angle > Math.PI);
  return `M8 8V4A4 4 0 ${isLarge} 1 ${8 + 4 * Math.sin(angle)} ${8 - 4 * Math.cos(angle)}z`;
}

interface StageIconProps {
  kind: 'open' | 'won' | 'lost';
  /** How far along the pipeline an open stage is, from 0 to 1. */
  progress?: number;
  size?: number;
}

/** A speech bubble that fills as a deal advances. */
export function StageIcon({ kind, progress = 0, size = 16 }: StageIconProps): ReactNode {
  const { colors } = useTheme();
  const color = { open: colors.accent, won: colors.success, lost: colors.borderStrong }[kind];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 16 16" fill="none">
        <Path d={BUBBLE} stroke={color} strokeWidth={1.5} fill={kind === 'open' ? 'none' : color} />
        {kind === 'open' ? (
          <Path d={slice(progress)} fill={color} />
        ) : (
          <Path
            d={kind === 'won' ? 'M5 8.3l2 2 4-4.3' : 'M5.6 5.6l4.8 4.8M10.4 5.6l-4.8 4.8'}
            stroke={colors.surface}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
