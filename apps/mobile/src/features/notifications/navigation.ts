import type { NotificationTarget } from '@tracker/core/notifications';
import { router } from 'expo-router';
import { openMemberProfile } from '../friends/index.ts';
import { getEpisodesHref, getTitleHref } from '../library/index.ts';

/** From a screen above the tabs, `navigate` would push a second set of tabs. */
function openTab(href: string): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'friends':
    case 'inbox':
      return openTab(`/friends?section=${target.screen}`);
    case 'member':
      return openMemberProfile({ id: target.member_id });
    case 'title':
      return router.push(getTitleHref(target.title_key));
    case 'episodes':
      return router.push(getEpisodesHref(target.title_key));
  }
}

export function openNotificationSettings(): void {
  router.push('/settings/notifications');
}
