import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.tsx';
import { Text } from './Text.tsx';
import { sizes, spacing } from './tokens.ts';

interface ScreenHeaderProps {
  variant: 'tab' | 'stack' | 'modal';
  title?: string;
  /** False when the screen's content holds the heading, and `title` only repeats it. */
  isHeading: boolean;
  isOverBackdrop: boolean;
  actions: ReactNode;
  onBack: () => void;
}

export function ScreenHeader({
  variant,
  title,
  isHeading,
  isOverBackdrop,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {variant !== 'tab' && (
        <IconButton
          label={variant === 'modal' ? 'Close' : 'Back'}
          icon={variant === 'modal' ? 'x' : 'chevron-left'}
          variant="secondary"
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {title && !isOverBackdrop ? (
          <Text
            role={isHeading ? 'heading' : undefined}
            variant={variant === 'tab' ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
