import { Link, type Href } from 'expo-router';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { Pressable as NativePressable } from 'react-native';
import type { PressableProps as NativeProps, StyleProp, View, ViewStyle } from 'react-native';
import { pressOnSpace } from './keys';
import { makeStyles } from './theme';

export type ViewHandle = ComponentRef<typeof View>;

export interface PressableProps extends Omit<NativeProps, 'style' | 'children' | 'ref'> {
  ref?: Ref<ViewHandle>;
  /** Makes it a link, which a browser can also open in a new tab. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  /** These replace the default wash, which suits only a transparent ground. */
  hoverStyle?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  'aria-current'?: 'page';
  'aria-haspopup'?: 'menu' | 'dialog';
  'aria-pressed'?: boolean;
}

/** The base of everything that can be pressed. The focus ring comes from `PageStyle`. */
export function Pressable({ href, style, ...props }: PressableProps): ReactNode {
  if (!href) return <Surface role="button" {...props} restStyle={style} />;
  return (
    <Link href={href} asChild>
      <Surface {...props} restStyle={style} />
    </Link>
  );
}

// `Link` spreads its child's `style` as an object, so lists of styles travel under another name.
type SurfaceProps = Omit<PressableProps, 'href' | 'style'> & { restStyle: StyleProp<ViewStyle> };

function Surface({ restStyle, hoverStyle, pressedStyle, ...props }: SurfaceProps) {
  const styles = useStyles();
  return (
    <NativePressable
      {...pressOnSpace(props.role)}
      {...props}
      style={(state) => [
        restStyle,
        'hovered' in state && state.hovered && (hoverStyle ?? styles.hovered),
        state.pressed && (pressedStyle ?? hoverStyle ?? styles.pressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
}));
