import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/index.ts';
import { SERVERS_HREF } from '../hrefs.ts';
import { useServerLinks } from '../queries.ts';

export function ServersSettingsRow(): ReactElement {
  const linkCount = useServerLinks().data?.length;
  return (
    <ListRow
      icon="server"
      title="My Servers"
      subtitle="Plex, Jellyfin and Xtream"
      value={linkCount ? String(linkCount) : undefined}
      onPress={() => router.push(SERVERS_HREF)}
    />
  );
}
