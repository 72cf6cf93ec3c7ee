import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playHaptic } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, spacing } from './tokens.ts';

interface SwipeRowProps {
  actionLabel: string;
  onAction: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 112;

/** A swipe to the left runs a destructive action. The row must also offer it as a visible control. */
export function SwipeRow({ actionLabel, onAction, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  function runAction(): void {
    swipeableRef.current?.reset();
    playHaptic();
    onAction();
  }
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpen={runAction}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash" color="onDanger" />
          <Text variant="label" color="onDanger">
            {actionLabel}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { backgroundColor: colors.background },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
}));
