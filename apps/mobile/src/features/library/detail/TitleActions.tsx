import type { ReactElement, ReactNode } from 'react';
import {
  createStylesHook,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useFontScale,
  type IconName,
} from '../../../ui/index.ts';

/** Three buttons fit one row of a 320-point screen. */
const MIN_BUTTON_WIDTH = 90;

/** The row of TitleActionButtons on Title Detail. */
export function TitleActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {children}
    </Row>
  );
}

interface TitleActionButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Highlights the button. `label` must state the same fact, as in "In your Top 10". */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function TitleActionButton({
  label,
  icon,
  onPress,
  isActive,
  isDisabled,
}: TitleActionButtonProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { flexBasis: MIN_BUTTON_WIDTH * fontScale },
        isActive && styles.activeButton,
      ]}
    >
      <Icon name={icon} color="accentText" />
      <Text variant="label" align="center" color={isActive ? 'accentText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  activeButton: { backgroundColor: colors.accentSoft },
}));
