import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInboxVersion } from '../sync/index.ts';
import { refreshFriendData } from './friend-cache.ts';
import { useFriendList } from './queries.ts';

/** Mount once per session. It keeps the friend list active, so an ended friendship is noticed on any screen. */
export function FriendDataRefresher(): null {
  const queryClient = useQueryClient();
  const inboxVersion = useInboxVersion();
  useFriendList();
  useEffect(() => {
    if (inboxVersion) void refreshFriendData(queryClient);
  }, [inboxVersion, queryClient]);
  return null;
}
