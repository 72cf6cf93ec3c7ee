import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './Flex.tsx';
import { useIsTextLarge } from './font-scale.ts';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { spacing } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Decorative, and left out under large text. */
  icon?: IconName;
  /** An avatar or a poster. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

/** The layout shared by every kind of row. `children` follow the text. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Row gap="md" style={styles.content}>
      {icon && !isTextLarge && <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <Column isFlexible>
        <Text variant="strong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

interface ListRowProps extends RowContentProps {
  /** The current value of a setting. */
  value?: string;
  /** Sits beside the pressable area, so it may hold buttons. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  isDisabled,
  accessibilityLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && !contentProps.isDestructive && (
        <Icon name="chevron-right" size={18} color="textMuted" />
      )}
    </RowContent>
  );
  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable
          role="button"
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 56, paddingVertical: spacing.sm },
  main: { flex: 1 },
  value: { maxWidth: '45%' },
});
