import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announcement.ts';
import { IconButton } from './Button.tsx';
import { Column, Row } from './Flex.tsx';
import { formatNumber } from './format.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { createStylesHook, useTheme } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';
import { textStyles } from './typography.ts';

interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

// Android opens no keyboard for a field that is focused before its modal's window is.
const IS_AUTO_FOCUS_DELAYED = Platform.OS === 'android';
const AUTO_FOCUS_DELAY_MS = 200;

function Input({
  label,
  ref,
  autoFocus,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useEffect(() => {
    if (!autoFocus || !IS_AUTO_FOCUS_DELAYED) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !IS_AUTO_FOCUS_DELAYED}
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentGraphic}
      keyboardAppearance={scheme}
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, style, isFocused && styles.focusedInput]}
    />
  );
}

interface TextFieldProps extends InputProps {
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
}

export function TextField({
  error,
  hint,
  hasCounter,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { label, value = '', maxLength, multiline } = inputProps;
  const message = error || hint;
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <Input
        {...inputProps}
        aria-invalid={Boolean(error)}
        accessibilityHint={message}
        style={[multiline && styles.multilineInput, Boolean(error) && styles.invalidInput, style]}
      />
      {message || hasCounter ? (
        <Row gap="md" align="flex-start">
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            style={styles.message}
          >
            {message}
          </Text>
          {hasCounter && maxLength !== undefined && (
            <Text
              variant="caption"
              color="textMuted"
            >{`${formatNumber(value.length)} / ${formatNumber(maxLength)}`}</Text>
          )}
        </Row>
      ) : null}
    </Column>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { label, value, onChangeText } = inputProps;
  return (
    <View style={styles.search}>
      <Input
        role="searchbox"
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear text"
          icon="x"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  focusedInput: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accentGraphic,
  },
  invalidInput: { borderColor: colors.danger },
  multilineInput: {
    minHeight: 112,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  message: { flex: 1 },
  search: { justifyContent: 'center' },
  searchInput: {
    minHeight: 48,
    paddingHorizontal: sizes.touchTarget,
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
  searchIcon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
}));
