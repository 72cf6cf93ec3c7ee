import type { ReactElement } from 'react';
import { SettingsScreen } from '../../../features/account/index.ts';
import { BlockedMembersRow } from '../../../features/friends/index.ts';
import { NoSpoilersRow } from '../../../features/library/index.ts';
import { ServersSettingsRow } from '../../../features/media-servers/index.ts';
import { NotificationSettingsRow } from '../../../features/notifications/index.ts';
import { useUnsentEditCount } from '../../../features/sync/index.ts';
import { TransferSettingsRows } from '../../../features/transfer/index.ts';

export default function SettingsRoute(): ReactElement {
  const unsentEditCount = useUnsentEditCount();
  return (
    <SettingsScreen
      unsentEditCount={unsentEditCount}
      generalRows={
        <>
          <NotificationSettingsRow />
          <NoSpoilersRow />
          <BlockedMembersRow />
        </>
      }
      dataRows={<TransferSettingsRows />}
      watchingRows={<ServersSettingsRow />}
    />
  );
}
