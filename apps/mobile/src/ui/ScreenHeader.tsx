import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.tsx';
import { useFontScale } from './font-scale.ts';
import { Text } from './Text.tsx';
import { sizes, spacing } from './tokens.ts';
import { MAX_HEADER_FONT_SCALE } from './typography.ts';

/** Actions that would leave the title less width move to a line of their own. */
const MIN_TITLE_WIDTH = 90;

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
  const titleScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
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
      <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * titleScale }]}>
        {title && !isOverBackdrop ? (
          <Text
            role={isHeading ? 'heading' : undefined}
            variant={variant === 'tab' ? 'display' : 'title'}
            numberOfLines={2}
            isLineCountFixed
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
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
    alignContent: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    minHeight: sizes.header,
    paddingVertical: spacing.xs,
  },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
