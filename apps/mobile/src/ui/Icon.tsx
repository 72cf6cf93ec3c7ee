import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ICONS, type IconName } from './icon-set.ts';
import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
  strokeWidth?: number;
  fill?: string;
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });

/** An icon in any colour. Memoised, because each of its shapes is a view of its own. */
export const Glyph = memo(function Glyph({ name, ...svgProps }: GlyphProps): ReactElement {
  const LucideIcon = ICONS[name];
  return <LucideIcon aria-hidden {...svgProps} style={styles.glyph} />;
});

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={colors[color]} strokeWidth={2.25} />;
}
