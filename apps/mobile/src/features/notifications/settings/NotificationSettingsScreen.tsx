import {
  NOTIFICATION_KIND_LABELS,
  QUIET_END_HOUR,
  QUIET_START_HOUR,
  SCHEDULED_KINDS,
  SOCIAL_KINDS,
  type NotificationKind,
} from '@tracker/core/notifications';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../../platform/connectivity.ts';
import { Card, ErrorState, ListSkeleton, Screen, Section, SwitchRow } from '../../../ui/index.ts';
import { KIND_ICONS } from '../kind-icons.ts';
import { PushStatus } from './PushStatus.tsx';
import { useNotificationSettings, useSetKindEnabled } from './settings-queries.ts';

const KIND_DESCRIPTIONS: Record<NotificationKind, string> = {
  friend_request: 'Someone asks to be your friend',
  friend_accept: 'Someone accepts your request',
  recommendation: 'A friend sends you a title',
  new_episode: 'Of series you are watching or have finished',
  release: 'A title on your watchlist comes out',
};

const SECTIONS = [
  {
    title: 'Friends',
    subtitle: 'The Friends tab shows these either way',
    kinds: SOCIAL_KINDS,
  },
  {
    title: 'Your library',
    subtitle: `Never pushed between ${QUIET_START_HOUR}:00 and ${QUIET_END_HOUR}:00`,
    kinds: SCHEDULED_KINDS,
  },
];

interface KindSwitchProps {
  kind: NotificationKind;
  isEnabled: boolean;
}

function KindSwitch({ kind, isEnabled }: KindSwitchProps): ReactElement {
  const isOnline = useIsOnline();
  const update = useSetKindEnabled(kind);
  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      label={NOTIFICATION_KIND_LABELS[kind]}
      subtitle={KIND_DESCRIPTIONS[kind]}
      isChecked={update.isPending ? update.variables : isEnabled}
      isDisabled={!isOnline}
      onChange={(isChecked) => update.mutate(isChecked)}
    />
  );
}

function KindSections(): ReactElement | ReactElement[] {
  const { data: settings, error, refetch } = useNotificationSettings();
  if (!settings && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!settings) return <ListSkeleton leading="avatar" />;
  return SECTIONS.map(({ title, subtitle, kinds }) => (
    <Section key={title} title={title} subtitle={subtitle}>
      <Card variant="rows">
        {kinds.map((kind) => (
          <KindSwitch key={kind} kind={kind} isEnabled={settings[kind]} />
        ))}
      </Card>
    </Section>
  ));
}

export function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen title="Notification settings" backHref="/settings">
      <PushStatus />
      <KindSections />
    </Screen>
  );
}
