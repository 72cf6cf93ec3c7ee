import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook, ThemeContext, useInverseTheme } from './theme.ts';
import { presentActiveToast, TOAST_TYPE, type ToastContent } from './toast.ts';
import { radii, sizes, spacing } from './tokens.ts';

function ToastCard({ kind, message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const isError = kind === 'error';
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }
  return (
    <View role={isError ? 'alert' : 'status'} style={styles.card}>
      <Icon
        name={isError ? 'circle-alert' : 'circle-check'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="label" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} variant="ghost" size="small" onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is unmounted, so that its action cannot be reached by keyboard or screen reader.
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** The library's default spring is still moving when the member's next tap arrives. */
const SLIDE_ANIMATION = { type: 'timing', duration: 150 } as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Zero on iOS, where the toast library avoids the keyboard itself. Excludes the bottom inset. */
function useAndroidKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/** The root has one host and each modal has its own, since a modal covers the root's. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  const inverseTheme = useInverseTheme();
  const isMotionReduced = useReducedMotion();
  // An edge-to-edge window does not shrink for the keyboard.
  const coveredHeight = Math.max(sizes.tabBar, useAndroidKeyboardHeight());
  // A toast raised just before its modal closes moves to the host below.
  useEffect(() => presentActiveToast, []);
  return (
    <ThemeContext value={inverseTheme}>
      <Toast
        config={TOAST_CONFIG}
        // The default type keeps an empty button off screen, which screen readers stop at.
        type={TOAST_TYPE}
        position={position}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
        topOffset={insets.top + spacing.lg}
        bottomOffset={insets.bottom + coveredHeight + spacing.xl}
      />
    </ThemeContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: sizes.dialog,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
  },
  message: { flex: 1, padding: spacing.md },
}));
