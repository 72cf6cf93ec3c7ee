import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createStylesHook } from './theme.ts';
import type { ColorName } from './tokens.ts';
import { textStyles, type TextVariant } from './typography.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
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
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
}
