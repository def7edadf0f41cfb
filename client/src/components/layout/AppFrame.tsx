import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useThemeColor } from '../../theme/useThemeColor';
import { useThemeName } from '../../theme/useThemeName';
import { GestureRoot } from './GestureRoot';

/** Wraps the root navigator: gestures, the navigation theme, and a centred column on wide screens. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const background = useThemeColor('background');
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );
  return (
    <GestureRoot>
      <StatusBar style="auto" />
      <View className="flex-1 items-center bg-background">
        <View className="w-full max-w-column flex-1 overflow-hidden border-border sm:border-x">
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </View>
      </View>
    </GestureRoot>
  );
}
