import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, sizes, Text } from '../../../ui/index.ts';
import { useLibraryEntries } from '../../sync/index.ts';
import { FirstSyncGate } from '../FirstSyncGate.tsx';

/** Renders only while the library is empty. It is compact, so that posters show below it. */
export function HomePrompt(): ReactElement | null {
  const hasEntries = useLibraryEntries().length > 0;
  if (hasEntries) return null;
  return (
    <FirstSyncGate>
      <Card style={styles.card}>
        <Text variant="title">Search for something you've seen</Text>
        <Text color="textMuted">
          Rate a few films, series or books, and this page fills with what to watch next.
        </Text>
        <Button
          label="Go to Search"
          icon="search"
          size="small"
          onPress={() => router.navigate('/search')}
        />
      </Card>
    </FirstSyncGate>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: sizes.dialog },
});
