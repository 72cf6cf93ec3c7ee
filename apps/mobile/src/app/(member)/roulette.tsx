import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RouletteScreen } from '../../features/discover/index.ts';

export default function RouletteRoute(): ReactElement {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <RouletteScreen listId={list} />;
}
