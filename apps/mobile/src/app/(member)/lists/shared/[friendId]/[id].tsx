import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SharedListScreen } from '../../../../../features/lists/index.ts';

export default function SharedListRoute(): ReactElement {
  const { friendId, id } = useLocalSearchParams<{ friendId: string; id: string }>();
  return <SharedListScreen friendId={friendId} listId={id} />;
}
