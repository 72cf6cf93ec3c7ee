import type { TrackedTitle } from '@tracker/core/catalogue';
import { getUpcomingKind, type ScheduledKind } from '@tracker/core/notifications';
import type { ReactElement } from 'react';
import { useFriendList } from '../../friends/index.ts';
import { useLibraryEntry, useToday } from '../../sync/index.ts';
import { PushPrompt } from './PushPrompt.tsx';

const TITLES_BY_KIND: Record<ScheduledKind, string> = {
  new_episode: 'Know when the next episode airs',
  release: 'Know the day it comes out',
};

/** Shown once the member follows `title` and it has an episode or a release ahead. */
export function TitlePushPrompt({ title }: { title: TrackedTitle }): ReactElement | null {
  const entry = useLibraryEntry(title.id);
  const today = useToday();
  const kind = entry && getUpcomingKind(title, entry.status, today);
  return kind ? <PushPrompt title={TITLES_BY_KIND[kind]} /> : null;
}

/** Shown once the member has a friend or has sent a request. */
export function FriendsPushPrompt(): ReactElement | null {
  const { data } = useFriendList();
  if (data?.friends.length) return <PushPrompt title="Know when a friend recommends something" />;
  if (data?.sent_requests.length) return <PushPrompt title="Know when your request is accepted" />;
  return null;
}
