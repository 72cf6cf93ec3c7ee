import type { ReactElement } from 'react';
import type { DateInputProps } from '../platform/date-input.ts';
import { useTheme } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { textStyles } from './typography.ts';

export function BrowserDateInput({
  label,
  value,
  minDate,
  maxDate,
  onChange,
}: DateInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      required
      value={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: sizes.touchTarget,
        paddingInline: spacing.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
      }}
    />
  );
}
