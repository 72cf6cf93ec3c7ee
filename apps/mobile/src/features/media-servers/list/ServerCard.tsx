import { SERVER_KIND_LABELS, type ServerLink } from '@tracker/core/media-servers';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  Column,
  createStylesHook,
  formatNumber,
  Icon,
  IconButton,
  joinDetails,
  ProgressBar,
  radii,
  Row,
  showErrorToast,
  sizes,
  Text,
} from '../../../ui/index.ts';
import { useServerManager } from '../contexts.ts';
import { getEditServerHref, getServerSignInHref } from '../hrefs.ts';
import type { SyncProgress } from '../server-sync.ts';
import { StatusMessage } from '../StatusMessage.tsx';
import { describeLinkContents, describeLinkStatus } from './link-status.ts';

function describeProgress({ uploadedCount, totalCount }: SyncProgress): string {
  if (uploadedCount === 0) return 'Syncing: reading the library';
  const totalText = totalCount === null ? 'so far' : `of ${formatNumber(totalCount)}`;
  return `Syncing: ${formatNumber(uploadedCount)} ${totalText}`;
}

function SyncProgressView({ progress }: { progress: SyncProgress }): ReactElement {
  const { uploadedCount, totalCount } = progress;
  const percent = totalCount ? Math.min(100, Math.floor((uploadedCount / totalCount) * 100)) : 0;
  return (
    <Column gap="sm">
      <Text variant="label">{describeProgress(progress)}</Text>
      <ProgressBar label="Sync progress" percent={percent} />
    </Column>
  );
}

export interface ServerOptionProps {
  link: ServerLink;
  isSyncing: boolean;
  startSync: () => void;
}

export interface WatchedStateSlot {
  /** Not called for Xtream, which has no watched state. */
  renderWatchedState: (props: ServerOptionProps) => ReactNode;
}

interface ServerCardProps extends WatchedStateSlot {
  link: ServerLink;
  onRemove: () => void;
}

export function ServerCard({ link, onRemove, renderWatchedState }: ServerCardProps): ReactElement {
  const styles = useStyles();
  const manager = useServerManager();
  const syncState = useStore(manager.syncStates, (states) => states[link.id]);
  const isRunning = syncState?.phase === 'running';
  const contents = describeLinkContents(link);
  const kindLabel = SERVER_KIND_LABELS[link.kind];

  async function startSync(): Promise<void> {
    const connection = await manager.credentials.readConnection(link);
    if (connection) await manager.syncLink(link.id, connection);
    else router.push(getServerSignInHref(link.id));
  }

  function toggleSync(): void {
    (isRunning ? manager.cancelSync(link.id) : startSync()).catch(showErrorToast);
  }

  return (
    <Card>
      <Row gap="md">
        <View style={styles.iconTile}>
          <Icon name="server" color="accentText" />
        </View>
        <Column isFlexible>
          <Text role="heading" aria-level={2} variant="strong">
            {link.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails([
              link.name === kindLabel ? null : kindLabel,
              link.base_url.replace(/^https?:\/\//, ''),
            ])}
          </Text>
        </Column>
      </Row>
      {contents !== null && <Text variant="title">{contents}</Text>}
      {isRunning ? (
        <SyncProgressView progress={syncState} />
      ) : (
        <StatusMessage {...describeLinkStatus(link, syncState)} />
      )}
      <Row gap="sm">
        <Button
          label={isRunning ? 'Cancel' : 'Sync'}
          accessibilityLabel={`${isRunning ? 'Cancel sync of' : 'Sync'} ${link.name}`}
          icon={isRunning ? 'x' : 'refresh-cw'}
          variant="secondary"
          size="small"
          onPress={toggleSync}
          style={styles.syncButton}
        />
        <IconButton
          label={`Edit ${link.name}`}
          icon="pencil"
          variant="secondary"
          onPress={() => router.push(getEditServerHref(link.id))}
        />
        <IconButton
          label={`Remove ${link.name}`}
          icon="trash"
          variant="secondary"
          onPress={onRemove}
        />
      </Row>
      {link.kind !== 'xtream' &&
        renderWatchedState({
          link,
          isSyncing: isRunning,
          startSync: () => void startSync().catch(showErrorToast),
        })}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.accentSoft,
  },
  syncButton: { flex: 1 },
}));
