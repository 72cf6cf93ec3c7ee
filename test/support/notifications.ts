import { randomUUID } from 'node:crypto';
import type { TitleKey } from '@tracker/core/catalogue';
import {
  countUnreadNotificationsRoute,
  listNotificationsRoute,
  registerDeviceTokenRoute,
} from '@tracker/core/notifications';
import { sendRecommendationRoute } from '@tracker/core/recommendations';
import type { TestMember } from './members.ts';

type Member = Pick<TestMember, 'api'>;

/** Does what a phone does once it has the permission. Returns the token. */
export async function registerDevice(
  { api }: Member,
  token = `ExponentPushToken[${randomUUID()}]`,
) {
  await api.callRoute(registerDeviceTokenRoute, { body: { token, platform: 'android' } });
  return token;
}

export async function listNotifications({ api }: Member) {
  return (await api.callRoute(listNotificationsRoute, { query: {} })).items;
}

export async function countUnread({ api }: Member) {
  return (await api.callRoute(countUnreadNotificationsRoute, {})).unread_count;
}

export function recommendTitle(
  sender: Member,
  recipient: TestMember,
  titleKey: TitleKey,
  note?: string,
) {
  const body = { title_key: titleKey, friend_ids: [recipient.id], note };
  return sender.api.callRoute(sendRecommendationRoute, { body });
}
