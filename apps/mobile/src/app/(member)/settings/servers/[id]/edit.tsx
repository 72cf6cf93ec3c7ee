import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkedServerFormScreen } from '../../../../../features/media-servers/index.ts';

export default function EditServerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LinkedServerFormScreen mode="edit" linkId={id} />;
}
