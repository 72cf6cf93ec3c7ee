import { createTitleKey, type TitleType } from '@tracker/core/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EpisodesScreen } from '../../../../../features/library/index.ts';

export default function EpisodesRoute(): ReactElement {
  const { type, id } = useLocalSearchParams<{ type: TitleType; id: string }>();
  return <EpisodesScreen titleKey={createTitleKey(type, id)} />;
}
