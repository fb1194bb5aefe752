import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

const BUBBLE = 'M8 1.5a6.5 6.5 0 0 1 0 13H2.5a1 1 0 0 1-1-1V8A6.5 6.5 0 0 1 8 1.5z';
const PIE_RADIUS = 2;
const PIE_LENGTH = 2 * Math.PI * PIE_RADIUS;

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
          <Circle
            cx={8}
            cy={8}
            r={PIE_RADIUS}
            stroke={color}
            strokeWidth={PIE_RADIUS * 2}
            strokeDasharray={[PIE_LENGTH * progress, PIE_LENGTH]}
            transform="rotate(-90 8 8)"
          />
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
