import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../platform/stable-callback.ts';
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
const MIN_DRAG_DISTANCE = 10;
const MIN_ACTION_DISTANCE = ACTION_WIDTH * 0.75;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.05;
const CLOSE_DURATION_MS = 200;

/**
 * A swipe to the left runs a destructive action. The row must also offer it as a visible control.
 * Gesture Handler's Swipeable has two gestures and six animated views, too many for each list row.
 */
export function SwipeRow({ actionLabel, onAction, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const [isActionShown, setIsActionShown] = useState(false);
  const isDraggingRef = useRef(false);
  const runAction = useStableCallback(() => {
    playHaptic();
    onAction();
  });

  const panGesture = useMemo(() => {
    function startDrag(): void {
      isDraggingRef.current = true;
      setIsActionShown(true);
    }
    function endDrag(): void {
      // The press that follows the release is dispatched before this timer.
      setTimeout(() => {
        isDraggingRef.current = false;
      });
    }
    return Gesture.Pan()
      .withTestId('swipe-row')
      .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .onStart(() => scheduleOnRN(startDrag))
      .onUpdate(({ translationX }) => offset.set(clamp(translationX, -ACTION_WIDTH, 0)))
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const isActionChosen =
          isReleased && translationX + velocityX * FLICK_SECONDS < -MIN_ACTION_DISTANCE;
        // The action can put another item in this row, which must not be seen closing.
        const duration = isActionChosen ? 0 : CLOSE_DURATION_MS;
        offset.set(
          withTiming(0, { duration }, (isClosed) => {
            if (isClosed) scheduleOnRN(setIsActionShown, false);
          }),
        );
        scheduleOnRN(endDrag);
        if (isActionChosen) scheduleOnRN(runAction);
      });
  }, [offset, runAction]);

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.container}>
        {isActionShown && (
          <View aria-hidden style={styles.action}>
            <Icon name="trash" color="onDanger" />
            <Text variant="label" color="onDanger">
              {actionLabel}
            </Text>
          </View>
        )}
        <Animated.View style={[styles.content, offsetStyle]}>
          <IsDraggingContext value={isDraggingRef}>{children}</IsDraggingContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { overflow: 'hidden' },
  content: { backgroundColor: colors.background },
  action: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    bottom: spacing.xs,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.danger,
  },
}));
