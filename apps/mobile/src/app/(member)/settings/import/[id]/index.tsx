import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ImportReportScreen } from '../../../../../features/transfer/index.ts';

export default function ImportReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ImportReportScreen importId={Number(id)} />;
}
