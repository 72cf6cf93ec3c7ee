import { createTitleKey, type TitleType } from '@tracker/core/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WhereToWatch } from '../../../../../features/catalogue/index.ts';
import { CommentSection, TitleDetailScreen } from '../../../../../features/library/index.ts';
import { OnMyServers } from '../../../../../features/media-servers/index.ts';
import { TopTenAction } from '../../../../../features/profile/index.ts';

export default function TitleRoute(): ReactElement {
  const { type, id } = useLocalSearchParams<{ type: TitleType; id: string }>();
  return (
    <TitleDetailScreen
      titleKey={createTitleKey(type, id)}
      renderActions={(title) => <TopTenAction title={title} />}
      renderSections={(title) => (
        <>
          <WhereToWatch titleKey={title.id} />
          <OnMyServers titleKey={title.id} />
          <CommentSection title={title} />
        </>
      )}
    />
  );
}
