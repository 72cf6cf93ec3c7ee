import { createContext, use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createKeyHandlerProps } from './key-handlers.ts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// Pressable activates only buttons on Space, but keyboard users expect it of these roles too.
const TOGGLE_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** Presses are ignored while `current` is true, since releasing a mouse drag also fires a press. */
export const IsDraggingContext = createContext({ current: false });

/** The base of every control: a Pressable that shows its pressed and disabled states. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const { role, disabled } = pressableProps;
  const isDraggingRef = use(IsDraggingContext);
  const isToggle = TOGGLE_ROLES.includes(role) && !disabled;
  // Pressable leaves Enter on a link to the browser, which ignores it without an `href`.
  const isLink = role === 'link' && !disabled;
  return (
    <Pressable
      {...pressableProps}
      {...(isToggle && createKeyHandlerProps({ ' ': onPress }))}
      {...(isLink && createKeyHandlerProps({ Enter: onPress }))}
      onPress={() => {
        if (!isDraggingRef.current) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
