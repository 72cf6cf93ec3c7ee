import type { ReactElement } from 'react';
import { Button, Column, HorizontalScroller, Text } from '../../../ui/index.ts';
import { describeServerError } from '../error-description.ts';
import { StatusMessage } from '../StatusMessage.tsx';
import type { ConnectionTest } from './connection-test-hook.ts';

export function TestResultView({
  connectionTest,
}: {
  connectionTest: ConnectionTest;
}): ReactElement | null {
  const { connection, error, plexServers } = connectionTest.result;
  if (connection)
    return <StatusMessage tone="success" message="Connected" hint={connection.base_url} />;
  if (error) return <StatusMessage tone="danger" {...describeServerError(error)} />;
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
