import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFontScale } from './font-scale.ts';
import { createStylesHook } from './theme.ts';
import type { ColorName } from './tokens.ts';
import { textStyles, type TextVariant } from './typography.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** By default `numberOfLines` grows with the font scale, so that large text loses no words. */
  isLineCountFixed?: boolean;
}

const variantStyles = StyleSheet.create(textStyles);
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createStylesHook(({ colors }) => mapValues(colors, (color) => ({ color })));

export function Text({
  variant = 'body',
  color = 'text',
  align,
  numberOfLines,
  isLineCountFixed,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const fontScale = useFontScale();
  const lineCountFactor = isLineCountFixed ? 1 : fontScale;
  return (
    <NativeText
      {...textProps}
      numberOfLines={numberOfLines && Math.round(numberOfLines * lineCountFactor)}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
}
