import type { ReactElement } from 'react';
import { FriendsScreen } from '../../../features/friends/index.ts';
import {
  RecommendationInbox,
  SentRecommendations,
  useUnseenRecommendationCount,
} from '../../../features/recommendations/index.ts';

export default function FriendsRoute(): ReactElement {
  const unseenCount = useUnseenRecommendationCount();
  return (
    <FriendsScreen
      unseenCount={unseenCount}
      inbox={<RecommendationInbox />}
      sent={<SentRecommendations />}
    />
  );
}
