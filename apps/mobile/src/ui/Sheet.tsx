import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.tsx';
import { FormScrollView } from './FormScrollView.tsx';
import { Overlay } from './Overlay.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { MAX_HEADER_FONT_SCALE } from './typography.ts';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the sheet has left the screen. Android never calls it. */
  onDismiss?: () => void;
  /** Set to false when the content is a list. The sheet then takes the full height. */
  isScrollable?: boolean;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const ENTRY_OFFSET = 64;
const CLOSING_DRAG_DISTANCE = 80;
const SLIDE_TIMING = { duration: 180 };

function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE) onClose();
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        !isScrollable && styles.flexible,
        { paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              numberOfLines={3}
              isLineCountFixed
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton label="Close" icon="x" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      ) : (
        <View style={[styles.content, styles.flexible]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  const { title, isOpen, onClose, onDismiss } = props;
  return (
    <Overlay
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={onDismiss}
      placement="flex-end"
    >
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheet,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  flexible: { flex: 1 },
  header: { padding: spacing.sm, paddingLeft: sizes.gutter },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: sizes.gutter, paddingTop: spacing.sm },
}));
