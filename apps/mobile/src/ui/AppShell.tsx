import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme, type Theme } from './theme.ts';
import { ToastHost } from './ToastHost.tsx';
import { fonts } from './tokens.ts';

const FONT_TIMEOUT_MS = 800;

/** True once the fonts have loaded, failed, or taken longer than `FONT_TIMEOUT_MS`. */
function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts({
    [fonts.regular]: Rubik_400Regular,
    [fonts.medium]: Rubik_500Medium,
    [fonts.heavy]: Rubik_800ExtraBold,
  });
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (areLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), FONT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [areLoaded]);
  return areLoaded || error !== null || hasTimedOut;
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** What every screen needs above it: gestures, fonts, system colours and the toast host. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const areFontsSettled = useAreFontsSettled();
  const backgroundColor = theme.colors.background;
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{areFontsSettled && children}</ThemeProvider>
      <ToastHost position="bottom" />
    </GestureHandlerRootView>
  );
}
