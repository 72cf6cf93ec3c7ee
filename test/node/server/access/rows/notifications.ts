import {
  countUnreadNotificationsRoute,
  getNotificationSettingsRoute,
  listNotificationsRoute,
  markAllNotificationsReadRoute,
  markNotificationReadRoute,
  registerDeviceTokenRoute,
  updateNotificationSettingsRoute,
} from '@tracker/core/notifications';
import { registerDevice } from '../../../../support/notifications.ts';
import { ANY_MEMBER, defineAccessRow, OWNER_ONLY } from '../access-row.ts';
import { FRIENDS_ONLY_TEXTS, type Scenario } from '../scenario.ts';

async function readNotificationId({ server, owner }: Scenario) {
  const query = server.db.selectFrom('notifications').select('id').where('user_id', '=', owner.id);
  return (await query.executeTakeFirstOrThrow()).id;
}

export const rows = [
  defineAccessRow({
    route: listNotificationsRoute,
    statuses: ANY_MEMBER,
    reveals: { text: FRIENDS_ONLY_TEXTS.note, to: ['owner'] },
  }),
  defineAccessRow({ route: countUnreadNotificationsRoute, statuses: ANY_MEMBER }),
  defineAccessRow({
    route: markNotificationReadRoute,
    statuses: OWNER_ONLY,
    getInput: async (scenario) => ({ params: { id: await readNotificationId(scenario) } }),
  }),
  defineAccessRow({
    route: markAllNotificationsReadRoute,
    statuses: ANY_MEMBER,
    getInput: ({ server }) => ({ body: { created_until: server.platform.getNow() } }),
  }),
  defineAccessRow({
    route: getNotificationSettingsRoute,
    statuses: ANY_MEMBER,
    prepare: ({ owner }) =>
      owner.api.callRoute(updateNotificationSettingsRoute, { body: { release: false } }),
    reveals: { text: '"release":false', to: ['owner'] },
  }),
  defineAccessRow({
    route: updateNotificationSettingsRoute,
    statuses: ANY_MEMBER,
    getInput: () => ({ body: { new_episode: false } }),
  }),
  defineAccessRow({
    route: registerDeviceTokenRoute,
    statuses: ANY_MEMBER,
    prepare: ({ owner }) => registerDevice(owner),
    getInput: (_scenario, role) => ({
      body: { token: `ExponentPushToken[${role}]`, platform: 'ios' as const },
    }),
  }),
];
