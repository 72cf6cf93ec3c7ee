import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInsideModalContext } from './modal-dismissal.ts';
import { useTheme } from './theme.ts';
import { ToastHost } from './ToastHost.tsx';
import { spacing } from './tokens.ts';

interface OverlayProps {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs once the modal has left the screen. Android never calls it. */
  onDismiss?: () => void;
  placement: 'center' | 'flex-end';
  children: ReactNode;
}

/** The modal behind Sheet and Dialog. The scrim, Escape and Android's back button close it. */
export function Overlay({
  label,
  isOpen,
  onClose,
  onDismiss,
  placement,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.root, { backgroundColor: colors.scrim }]}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.content,
              { justifyContent: placement, paddingTop: insets.top + spacing.xl },
            ]}
          >
            <IsInsideModalContext value>{children}</IsInsideModalContext>
          </View>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost position="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
});
