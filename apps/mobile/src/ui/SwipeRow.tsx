import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playHaptic } from './haptics.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, spacing } from './tokens.ts';
import { IsDraggingContext } from './Touchable.tsx';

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
  const isDraggingRef = useRef(false);
  // Swipeable rebuilds its gestures when a callback changes, which would slow a recycled list.
  const onActionRef = useRef(onAction);
  useEffect(() => {
    onActionRef.current = onAction;
  });
  const startDrag = useCallback(() => {
    isDraggingRef.current = true;
  }, []);
  const endDrag = useCallback(() => {
    // The press that follows the release is dispatched before this timer.
    setTimeout(() => {
      isDraggingRef.current = false;
    });
  }, []);
  // Runs on release, not after the animation, by when the row could hold another item.
  const runAction = useCallback(() => {
    endDrag();
    swipeableRef.current?.reset();
    playHaptic();
    onActionRef.current();
  }, [endDrag]);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableWillOpen={runAction}
      onSwipeableWillClose={endDrag}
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
      <IsDraggingContext value={isDraggingRef}>{children}</IsDraggingContext>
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
