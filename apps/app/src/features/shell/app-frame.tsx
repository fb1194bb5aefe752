import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/ui';

/** Keeps every route clear of the system's bars, on a ground of the current theme. */
export function AppFrame(): ReactNode {
  const { scheme, colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.surface } }}>
      <View
        style={{
          flex: 1,
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
          backgroundColor: colors.surface,
        }}
      >
        <Slot />
      </View>
    </ThemeProvider>
  );
}
