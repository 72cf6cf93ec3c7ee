import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from './font-scale.ts';
import { playHaptic } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { RowContent, type RowContentProps } from './ListRow.tsx';
import { createStylesHook } from './theme.ts';
import { radii, spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

interface ToggleProps extends Pick<RowContentProps, 'subtitle' | 'icon' | 'leading'> {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

function ToggleRow({
  role,
  indicator,
  label,
  isChecked,
  onChange,
  isDisabled,
  ...contentProps
}: ToggleProps & { role: 'checkbox' | 'switch'; indicator: ReactElement }): ReactElement {
  const styles = useStyles();
  const isIndicatorBelow = useIsTextLarge() && role === 'switch';
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleValue}
    >
      <RowContent title={label} {...contentProps}>
        {!isIndicatorBelow && indicator}
      </RowContent>
      {isIndicatorBelow && <View style={styles.indicatorLine}>{indicator}</View>}
    </Touchable>
  );
}

/** The whole row is the control, so the indicator is drawn and holds no second, nested control. */
export function SwitchRow(props: ToggleProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
      <View style={[styles.thumb, props.isChecked && styles.checkedThumb]} />
    </View>
  );
  return <ToggleRow {...props} role="switch" indicator={indicator} />;
}

export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <ToggleRow
      {...props}
      role="checkbox"
      indicator={<CheckIndicator isChecked={props.isChecked} />}
    />
  );
}

/** The mark alone, for a custom row that has the checkbox role. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon name="check" size={18} color="onAccent" />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  indicatorLine: { paddingBottom: spacing.md },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 16,
    height: 16,
    margin: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  checkedThumb: { width: 24, height: 24, margin: 2, backgroundColor: colors.onAccent },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
