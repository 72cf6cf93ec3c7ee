import type { ReactElement } from 'react';
import { Button, Column, HorizontalScroller, Text, useAnnouncement } from '../../../ui/index.ts';
import { describeServerError } from '../error-description.ts';
import { StatusMessage, type StatusMessageProps } from '../StatusMessage.tsx';
import type { ConnectionTest } from './connection-test-hook.ts';

function AnnouncedResult(props: StatusMessageProps): ReactElement {
  useAnnouncement(props.message);
  return <StatusMessage {...props} />;
}

export function TestResultView({
  connectionTest,
}: {
  connectionTest: ConnectionTest;
}): ReactElement | null {
  const { connection, error, plexServers } = connectionTest.result;
  if (connection)
    return <AnnouncedResult tone="success" message="Connected" hint={connection.base_url} />;
  if (error) return <AnnouncedResult tone="danger" {...describeServerError(error)} />;
  if (!plexServers) return null;
  return (
    <Column gap="sm">
      <Text role="status" variant="label">
        Which server do you want to link?
      </Text>
      <HorizontalScroller>
        {plexServers.map((server) => (
          <Button
            key={server.id}
            label={server.name}
            icon="server"
            variant="secondary"
            size="small"
            onPress={() => void connectionTest.testPlexServer(server)}
          />
        ))}
      </HorizontalScroller>
    </Column>
  );
}
