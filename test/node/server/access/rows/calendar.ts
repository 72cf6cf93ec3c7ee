import { basename } from 'node:path';
import {
  createCalendarFeedRoute,
  getCalendarFeedRoute,
  getCalendarFeedStatusRoute,
  listRegionalDatesRoute,
  revokeCalendarFeedRoute,
} from '@tracker/core/calendar';
import { ANY_MEMBER, defineAccessRow, OWNER_ONLY } from '../access-row.ts';
import type { Scenario } from '../scenario.ts';

const tokensByScenario = new WeakMap<Scenario, string>();

async function createOwnerFeed(scenario: Scenario) {
  const { url } = await scenario.owner.api.callRoute(createCalendarFeedRoute, {});
  tokensByScenario.set(scenario, basename(url, '.ics'));
}

export const rows = [
  defineAccessRow({ route: listRegionalDatesRoute, statuses: ANY_MEMBER }),
  defineAccessRow({
    route: getCalendarFeedStatusRoute,
    statuses: ANY_MEMBER,
    prepare: createOwnerFeed,
    reveals: {
      text: '"created_at":null',
      to: ['stranger', 'blocked', 'former_friend', 'declined', 'pending', 'friend'],
    },
  }),
  defineAccessRow({
    route: createCalendarFeedRoute,
    statuses: ANY_MEMBER,
    prepare: createOwnerFeed,
  }),
  defineAccessRow({
    route: revokeCalendarFeedRoute,
    statuses: ANY_MEMBER,
    prepare: createOwnerFeed,
  }),
  defineAccessRow({
    route: getCalendarFeedRoute,
    statuses: { ...OWNER_ONLY, signed_out: 200 },
    prepare: createOwnerFeed,
    // The signed-out caller is the owner's calendar app. Other members know only the owner's id.
    getInput(scenario, role) {
      const hasAddress = role === 'owner' || role === 'signed_out';
      const token = hasAddress ? tokensByScenario.get(scenario) : undefined;
      return { params: { token: token ?? scenario.owner.id } };
    },
  }),
];
