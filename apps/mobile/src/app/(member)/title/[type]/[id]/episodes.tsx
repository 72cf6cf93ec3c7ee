import { createTitleKey, type TitleType } from '@tracker/core/catalogue';
import { areSpoilersHidden } from '@tracker/core/library';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EpisodesScreen } from '../../../../../features/library/index.ts';
import { useMemberRecord } from '../../../../../features/sync/index.ts';

export default function EpisodesRoute(): ReactElement {
  const { type, id } = useLocalSearchParams<{ type: TitleType; id: string }>();
  const memberRecord = useMemberRecord();
  return (
    <EpisodesScreen
      titleKey={createTitleKey(type, id)}
      areUnwatchedNamesHidden={areSpoilersHidden(memberRecord)}
    />
  );
}
