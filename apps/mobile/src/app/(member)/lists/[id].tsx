import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListScreen } from '../../../features/lists/index.ts';

export default function ListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListScreen listId={id} />;
}
