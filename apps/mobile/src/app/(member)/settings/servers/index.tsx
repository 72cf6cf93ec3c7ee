import type { ReactElement } from 'react';
import { ServersScreen } from '../../../../features/media-servers/index.ts';
import { WatchedStateOption } from '../../../../features/transfer/index.ts';

export default function ServersRoute(): ReactElement {
  return <ServersScreen renderWatchedState={(props) => <WatchedStateOption {...props} />} />;
}
