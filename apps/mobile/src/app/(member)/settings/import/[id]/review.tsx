import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportReviewScreen } from '../../../../../features/transfer/index.ts';

export default function ImportReviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ImportReviewScreen importId={Number(id)} />;
}
