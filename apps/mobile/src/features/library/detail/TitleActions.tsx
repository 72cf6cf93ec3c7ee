import type { ReactElement, ReactNode } from 'react';
import {
  createStylesHook,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '../../../ui/index.ts';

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
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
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
    flexBasis: 104,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  activeButton: { backgroundColor: colors.accentSoft },
}));
