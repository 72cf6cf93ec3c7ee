import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from './tokens.ts';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

const layoutStyles = new Map<string, ViewStyle>();

/** Creates each combination once, because an inline style is processed again at every render. */
function getLayoutStyle({ gap, align, justify }: FlexProps): ViewStyle {
  const key = `${gap} ${align} ${justify}`;
  let layoutStyle = layoutStyles.get(key);
  if (!layoutStyle) {
    layoutStyle = StyleSheet.create({
      layout: { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
    }).layout;
    layoutStyles.set(key, layoutStyle);
  }
  return layoutStyle;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  const layout = getLayoutStyle({ gap, align, justify });
  return <View {...viewProps} style={[layout, isFlexible && styles.flexible, style]} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...flexProps
}: FlexProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...flexProps}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
