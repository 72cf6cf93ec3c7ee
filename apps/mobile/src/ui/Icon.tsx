import { memo, type ReactElement } from 'react';
import { ICONS, type IconName } from './icon-set.ts';
import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const ICON_STYLE = { flexShrink: 0 };

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={2.25} style={ICON_STYLE} />
  );
});
