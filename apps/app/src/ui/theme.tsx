import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { hasTouchScreen } from '@/platform/pointer';
import { palettes, radius, shadows, space, typeScales } from './tokens';
import type { Colors, Scheme } from './tokens';

const DESKTOP_WIDTH = 900;
const WIDE_WIDTH = 1240;

type Size = 'phone' | 'desktop' | 'wide';

export interface Layout {
  isPhone: boolean;
  isDesktop: boolean;
  /** A desktop with room for three panes. */
  isWide: boolean;
  /** Fingers are expected: always in the phone layout, and on tablets. */
  isTouch: boolean;
}

export interface Theme {
  scheme: Scheme;
  layout: Layout;
  colors: Colors;
  shadow: typeof shadows.light;
  type: typeof typeScales.touch;
  space: typeof space;
  radius: typeof radius;
  /** The least height and width of anything that can be pressed. */
  target: number;
}

function buildTheme(scheme: Scheme, size: Size): Theme {
  const isPhone = size === 'phone';
  const isTouch = isPhone || hasTouchScreen;
  return {
    scheme,
    layout: { isPhone, isDesktop: !isPhone, isWide: size === 'wide', isTouch },
    colors: palettes[scheme],
    shadow: shadows[scheme],
    type: typeScales[isTouch ? 'touch' : 'pointer'],
    space,
    radius,
    target: isTouch ? 44 : 34,
  };
}

const buildSizes = (scheme: Scheme) => ({
  phone: buildTheme(scheme, 'phone'),
  desktop: buildTheme(scheme, 'desktop'),
  wide: buildTheme(scheme, 'wide'),
});

// Built once, so that resizing a window renders nothing until it crosses a breakpoint.
const themes = { light: buildSizes('light'), dark: buildSizes('dark') };
const ThemeContext = createContext(themes.light.phone);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  // A phone on its side is wide enough for a sidebar, but not tall enough.
  const isPhone = width < DESKTOP_WIDTH || (hasTouchScreen && height < 500);
  const size = isPhone ? 'phone' : width < WIDE_WIDTH ? 'desktop' : 'wide';
  return <ThemeContext value={themes[scheme][size]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useLayout(): Layout {
  return useTheme().layout;
}

/** Returns a hook for a component's styles, which are built once for each theme. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  const sheetFor = (theme: Theme) => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
