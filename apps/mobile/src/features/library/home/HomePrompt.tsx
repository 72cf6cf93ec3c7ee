import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Row, Text } from '../../../ui/index.ts';
import { useHasLibraryEntries } from '../../sync/index.ts';
import { FirstSyncGate } from '../FirstSyncGate.tsx';

/** Renders only while the library is empty. It is compact, so that posters show below it. */
export function HomePrompt(): ReactElement | null {
  const hasEntries = useHasLibraryEntries();
  if (hasEntries) return null;
  return (
    <FirstSyncGate>
      <Card>
        <Text variant="title">Search for something you've seen</Text>
        <Text color="textMuted">
          Rate a few films, series or books, and this page fills with what to watch next.
        </Text>
        <Row>
          <Button
            label="Go to Search"
            icon="search"
            size="small"
            onPress={() => router.navigate('/search')}
          />
        </Row>
      </Card>
    </FirstSyncGate>
  );
}
