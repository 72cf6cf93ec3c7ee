import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/index.ts';

export function StatisticsRow(): ReactElement {
  return (
    <ListRow
      icon="chart-column"
      title="Statistics"
      subtitle="Your years in figures, and your reading goal"
      onPress={() => router.push('/statistics')}
    />
  );
}
