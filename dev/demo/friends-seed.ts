import { DAY_MS } from '@tracker/core/common';
import { sendFriendRequestRoute } from '@tracker/core/friends';
import { readLibrary } from '../../apps/server/src/features/library/index.ts';
import { sendRecommendation } from '../../apps/server/src/features/recommendations/index.ts';
import type { DemoContext, DemoMember, DemoProfile, DemoSeed } from './context.ts';
import { replayHistory } from './history.ts';
import { SAMPLE_FRIENDS, SAMPLE_REQUESTER, type RecommendationRow } from './sample-members.ts';

function signInSampleMember(context: DemoContext, profile: DemoProfile): Promise<DemoMember> {
  return context.signInMember(`${profile.handle}@example.org`, profile);
}

async function sendRequest(requester: DemoMember, addressee: DemoMember): Promise<void> {
  await requester.api.callRoute(sendFriendRequestRoute, { params: { member_id: addressee.id } });
}

async function sendRecommendations(
  context: DemoContext,
  sender: DemoMember,
  recipient: DemoMember,
  rows: RecommendationRow[],
): Promise<void> {
  const { platform } = context;
  for (const [type, name, daysAgo, note] of rows) {
    const title = await context.findTitle(type, name);
    if (!title) continue;
    await sendRecommendation(
      { ...platform, getNow: () => platform.getNow() - daysAgo * DAY_MS },
      { senderId: sender.id, recipientIds: [recipient.id], titleKey: title.id, note },
    );
  }
}

/** Three friends with libraries, recommendations in both directions, and one pending request. */
export const friendsSeed: DemoSeed = {
  name: 'friends',
  async run(context, demo) {
    for (const { profile, events, sentToDemo, receivedFromDemo } of SAMPLE_FRIENDS) {
      const friend = await signInSampleMember(context, profile);
      // The sample members outlive a deleted demo account, and keep their libraries.
      const { records } = await readLibrary(context.platform.db, friend.id);
      if (records.length === 0) await replayHistory(context, friend, events);
      // Crossed requests become a friendship, and repeating them changes nothing.
      await sendRequest(demo, friend);
      await sendRequest(friend, demo);
      await sendRecommendations(context, friend, demo, sentToDemo);
      await sendRecommendations(context, demo, friend, receivedFromDemo);
    }
    await sendRequest(await signInSampleMember(context, SAMPLE_REQUESTER), demo);
  },
};
