import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button.tsx';
import { Column, Row } from './Flex.tsx';
import { useFontScale } from './font-scale.ts';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, spacing } from './tokens.ts';

export interface LabelledAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

interface SectionProps {
  title: string;
  subtitle?: string;
  action?: LabelledAction;
  children: ReactNode;
}

/** An action that would leave the heading less width moves below it. */
const MIN_HEADING_WIDTH = 110;

export function Section({ title, subtitle, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <Column role="region" aria-label={title} gap="md">
      <Row gap="sm" isWrapping>
        <Column style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {action && <Button {...action} variant="ghost" size="small" style={styles.sectionAction} />}
      </Row>
      {children}
    </Column>
  );
}

interface CardProps {
  /** `rows` is for ListRow and SwitchRow children, which bring their own vertical padding. */
  variant?: 'padded' | 'rows';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'padded', style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  // With `flexShrink` too, Yoga would ignore `flexBasis` and never wrap the row.
  heading: { flexGrow: 1, maxWidth: '100%' },
  sectionAction: {
    marginVertical: -spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.surface },
  padded: { gap: spacing.md, paddingVertical: spacing.lg },
  rows: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
