import { createTitleKey, type TitleType } from '@tracker/core/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WhereToWatch } from '../../../../../features/catalogue/index.ts';
import { ViewingsSection } from '../../../../../features/diary/index.ts';
import { FriendEntries } from '../../../../../features/friends/index.ts';
import { CommentSection, TitleDetailScreen } from '../../../../../features/library/index.ts';
import { AddToListAction } from '../../../../../features/lists/index.ts';
import { OnMyServers } from '../../../../../features/media-servers/index.ts';
import { TitlePushPrompt } from '../../../../../features/notifications/index.ts';
import { TopTenAction } from '../../../../../features/profile/index.ts';
import { ReadingProgressCard } from '../../../../../features/reading/index.ts';
import { RecommendAction, RecommendedBy } from '../../../../../features/recommendations/index.ts';

export default function TitleRoute(): ReactElement {
  const { type, id } = useLocalSearchParams<{ type: TitleType; id: string }>();
  return (
    <TitleDetailScreen
      titleKey={createTitleKey(type, id)}
      renderProgress={(title) => (
        <>
          <ReadingProgressCard title={title} />
          <TitlePushPrompt title={title} />
        </>
      )}
      renderActions={(title) => (
        <>
          <TopTenAction title={title} />
          <AddToListAction title={title} />
          <RecommendAction title={title} />
        </>
      )}
      renderSections={(title) => (
        <>
          <RecommendedBy titleKey={title.id} />
          <WhereToWatch titleKey={title.id} />
          <OnMyServers titleKey={title.id} />
          <CommentSection title={title} />
          <FriendEntries titleKey={title.id} />
          <ViewingsSection title={title} />
        </>
      )}
    />
  );
}
