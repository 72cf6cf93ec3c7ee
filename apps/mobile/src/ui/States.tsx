import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../platform/error-message.ts';
import { useAnnouncement } from './announcement.ts';
import { Button } from './Button.tsx';
import type { IconName } from './icon-set.ts';
import { Icon } from './Icon.tsx';
import type { LabelledAction } from './Section.tsx';
import { Text } from './Text.tsx';
import { createStylesHook } from './theme.ts';
import { radii, sizes, spacing } from './tokens.ts';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: LabelledAction;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={30} color="onAccent" />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.stateAction} />}
      {children}
    </View>
  );
}

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: 'neutral' | 'danger';
  action?: LabelledAction;
}

/** A quiet strip: the offline banner, a partial failure, or the empty state of one section. */
export function Notice({
  message,
  icon = 'info',
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const isDanger = tone === 'danger';
  useAnnouncement(isDanger ? message : undefined);
  return (
    <View role={isDanger ? 'alert' : 'status'} style={styles.notice}>
      <Icon name={icon} size={18} color={isDanger ? 'danger' : 'textMuted'} />
      <Text variant="label" color={isDanger ? 'text' : 'textMuted'} style={styles.noticeMessage}>
        {message}
      </Text>
      {action && <Button {...action} variant="ghost" size="small" style={styles.noticeAction} />}
    </View>
  );
}

interface ErrorStateProps {
  /** A message for the screen, or a thrown value to be described. */
  error: unknown;
  onRetry: () => void;
  /** For one section of a screen. */
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const message = typeof error === 'string' ? error : getErrorMessage(error);
  const action = { label: 'Retry', onPress: onRetry };
  useAnnouncement(isCompact ? undefined : message);
  if (isCompact)
    return <Notice tone="danger" icon="circle-alert" message={message} action={action} />;
  return (
    <View role="alert">
      <EmptyState icon="triangle-alert" title={message} action={action} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  emblem: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
    transform: [{ rotate: '-6deg' }],
  },
  stateAction: { marginTop: spacing.md },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  noticeMessage: { flex: 1, padding: spacing.md },
  noticeAction: { maxWidth: '45%' },
}));
