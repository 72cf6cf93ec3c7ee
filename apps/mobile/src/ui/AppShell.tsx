import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_800ExtraBold } from '@expo-google-fonts/rubik/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { enableScreens } from 'react-native-screens';
import { FontScaleContext } from './font-scale.ts';
import { ThemeContext, useDeviceTheme, type Theme } from './theme.ts';
import { ToastHost } from './ToastHost.tsx';
import { FONT_NAMES } from './typography.ts';

// Takes inactive tabs out of the keyboard's focus order. On a phone it is already the default, and
// the call would query the legacy view registry.
if (Platform.OS === 'web') enableScreens();

// A browser swaps a late font in. A phone does not, but reads the fonts from its own bundle.
const FONT_TIMEOUT_MS = Platform.OS === 'web' ? 500 : 3_000;

/** True once the fonts have loaded, failed, or taken longer than `FONT_TIMEOUT_MS`. */
function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts({
    [FONT_NAMES.regular]: Rubik_400Regular,
    [FONT_NAMES.medium]: Rubik_500Medium,
    [FONT_NAMES.heavy]: Rubik_800ExtraBold,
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
  const theme = useDeviceTheme();
  const { fontScale } = useWindowDimensions();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const areFontsSettled = useAreFontsSettled();
  const backgroundColor = theme.colors.background;
  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);
  return (
    <ThemeContext value={theme}>
      <FontScaleContext value={fontScale}>
        <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          <ThemeProvider value={navigationTheme}>{areFontsSettled && children}</ThemeProvider>
          <View style={styles.toastLayer}>
            <ToastHost position="bottom" />
          </View>
        </GestureHandlerRootView>
      </FontScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // A hidden toast lies below the window. Unclipped, it makes the root scrollable in a browser.
  toastLayer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
