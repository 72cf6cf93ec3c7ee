import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useReceivedRequestCount } from '../../../features/friends/index.ts';
import { useUnseenRecommendationCount } from '../../../features/recommendations/index.ts';
import { renderSyncedScreen } from '../../../features/sync/index.ts';
import { TabBar, type TabDefinition } from '../../../ui/index.ts';

export default function TabsLayout(): ReactElement {
  const friendsBadgeCount = useReceivedRequestCount() + useUnseenRecommendationCount();
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: 'Home', icon: 'house' },
    { routeName: 'search', label: 'Search', icon: 'search' },
    { routeName: 'library', label: 'Library', icon: 'library-big' },
    { routeName: 'friends', label: 'Friends', icon: 'users', badgeCount: friendsBadgeCount },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderSyncedScreen}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    />
  );
}
