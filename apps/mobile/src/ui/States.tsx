import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { getErrorMessage } from '../platform/error-message.ts';
import { NetworkError } from '../platform/http.ts';
import { useAnnouncement } from './announcement.ts';
import { Button } from './Button.tsx';
import { useFontScale } from './font-scale.ts';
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

/** Scrolls where it lacks height, so that large text or a keyboard cannot hide its action. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.stateScroller}
      contentContainerStyle={styles.state}
    >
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
    </ScrollView>
  );
}

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: 'neutral' | 'danger';
  action?: LabelledAction;
}

/** An action that would leave the icon and message less width moves below them. */
const MIN_NOTICE_BODY_WIDTH = 140;

/** A quiet strip: the offline banner, a partial failure, or the empty state of one section. */
export function Notice({
  message,
  icon = 'info',
  tone = 'neutral',
  action,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const isDanger = tone === 'danger';
  useAnnouncement(isDanger ? message : undefined);
  return (
    <View role={isDanger ? 'alert' : 'status'} style={styles.notice}>
      <View style={[styles.noticeBody, { flexBasis: MIN_NOTICE_BODY_WIDTH * fontScale }]}>
        <Icon name={icon} size={18} color={isDanger ? 'danger' : 'textMuted'} />
        <Text variant="label" color={isDanger ? 'text' : 'textMuted'} style={styles.noticeMessage}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="ghost" size="small" />}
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

/** Being offline is expected in this app, so a NetworkError is not drawn as a fault. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const styles = useStyles();
  const message = typeof error === 'string' ? error : getErrorMessage(error);
  const action = { label: 'Retry', onPress: onRetry };
  useAnnouncement(isCompact ? undefined : message);
  const isOffline = error instanceof NetworkError;
  if (isCompact) {
    return isOffline ? (
      <Notice icon="cloud-off" message="Needs a connection" action={action} />
    ) : (
      <Notice tone="danger" icon="circle-alert" message={message} action={action} />
    );
  }
  return (
    <View role="alert" style={styles.error}>
      {isOffline ? (
        <EmptyState
          icon="cloud-off"
          title="No connection"
          message="Your library still works in the meantime."
          action={action}
        />
      ) : (
        <EmptyState icon="triangle-alert" title={message} action={action} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stateScroller: { flexGrow: 0, alignSelf: 'stretch' },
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
  error: { flexShrink: 1 },
  stateAction: { marginTop: spacing.md },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  // With `flexShrink` too, Yoga would ignore `flexBasis` and never wrap the row.
  noticeBody: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  noticeMessage: { flex: 1, padding: spacing.md },
}));
