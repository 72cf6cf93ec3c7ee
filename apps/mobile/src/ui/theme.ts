import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './tokens.ts';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
}

const darkTheme: Theme = { scheme: 'dark', colors: palettes.dark };
const lightTheme: Theme = { scheme: 'light', colors: palettes.light };

export const ThemeContext = createContext(darkTheme);

/** For the providers of ThemeContext only, so that the app holds one subscription to the device. */
export function useDeviceTheme(): Theme {
  return useColorScheme() === 'light' ? lightTheme : darkTheme;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** The light theme under the dark one, and the reverse. */
export function useInverseTheme(): Theme {
  return useTheme().scheme === 'dark' ? lightTheme : darkTheme;
}

/** Returns a hook that gives the current theme's styles. Each theme's are built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  };
}
