import { mapValues } from 'es-toolkit';
import { Platform } from 'react-native';

export const FONT_NAMES = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  heavy: 'Rubik_800ExtraBold',
};

/** A phone takes one family name. A browser would fall back on a serif without the list. */
function getFontFamily(fontName: string): string {
  return Platform.OS === 'web' ? `${fontName}, system-ui, sans-serif` : fontName;
}

export const fonts = mapValues(FONT_NAMES, getFontFamily);

/** A pinned heading grows less than the content, as in the platforms' own navigation bars. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const textStyles = {
  display: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 35, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};
export type TextVariant = keyof typeof textStyles;
