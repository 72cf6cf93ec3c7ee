import { MAX_LINK_COUNT, type ServerLink } from '@tracker/core/media-servers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../ui/index.ts';
import { ADD_SERVER_HREF } from '../hrefs.ts';
import { useServerLinks } from '../queries.ts';
import { RemoveServerDialog } from './RemoveServerDialog.tsx';
import { ServerCard, type WatchedStateSlot } from './ServerCard.tsx';

const CARD_HEIGHT = 200;
const ADD_SERVER_ACTION = { label: 'Add server', onPress: () => router.push(ADD_SERVER_HREF) };

function ServerList({
  onRemove,
  ...slot
}: WatchedStateSlot & { onRemove: (link: ServerLink) => void }): ReactElement {
  const { data: links, error, refetch } = useServerLinks();
  if (!links) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius="lg" />
      </SkeletonGroup>
    );
  }
  if (links.length === 0) {
    return (
      <EmptyState
        icon="server"
        title="No servers yet"
        message="Link Plex, Jellyfin or Xtream to see which films and series you already have."
        action={ADD_SERVER_ACTION}
      />
    );
  }
  return (
    <Column gap="lg">
      {links.map((link) => (
        <ServerCard key={link.id} link={link} onRemove={() => onRemove(link)} {...slot} />
      ))}
      {links.length < MAX_LINK_COUNT ? (
        <Button {...ADD_SERVER_ACTION} icon="plus" />
      ) : (
        <Notice
          message={`You can link up to ${MAX_LINK_COUNT} servers. Remove one to add another.`}
        />
      )}
    </Column>
  );
}

export function ServersScreen(slot: WatchedStateSlot): ReactElement {
  const { refetch } = useServerLinks();
  const [linkToRemove, setLinkToRemove] = useState<ServerLink>();
  return (
    <Screen title="My Servers" backHref="/settings" onRefresh={refetch}>
      <ServerList onRemove={setLinkToRemove} {...slot} />
      {linkToRemove && (
        <RemoveServerDialog link={linkToRemove} onClose={() => setLinkToRemove(undefined)} />
      )}
    </Screen>
  );
}
