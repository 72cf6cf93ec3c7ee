import type { Page } from '@playwright/test';
import { POLL_INTERVAL_MS } from '../../apps/mobile/src/sync/scheduler.ts';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import {
  cacheTitles,
  createFriendship,
  createReviewActions,
  removeFriend,
} from '../support/friends.ts';
import { editTitle } from '../support/library.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs, signInWithEmail } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

const REVIEW = 'The worm wins';

async function createReviewer(
  backend: Backend,
  titleKey: string,
  rating: number,
  isSpoiler = false,
) {
  const member = await backend.createMember();
  await cacheTitles(member, [titleKey]);
  await editTitle(member, titleKey, ...createReviewActions(rating, REVIEW, isSpoiler));
  return member;
}

/** A viewer, and their friend who has reviewed Dune. */
async function createFriends(backend: Backend, isSpoiler = false) {
  const viewer = await backend.createMember();
  const friend = await createReviewer(backend, SAMPLE_KEYS.duneFilm, 9, isSpoiler);
  await createFriendship(viewer, friend);
  return { viewer, friend };
}

const getRatings = (page: Page) => page.getByRole('region', { name: 'Ratings' });

test("check 6: a friend request is accepted, and each sees the other's ratings", async ({
  page: requesterPage,
  openDevice,
  backend,
}) => {
  const requester = await createReviewer(backend, SAMPLE_KEYS.duneFilm, 8);
  const addressee = await createReviewer(backend, SAMPLE_KEYS.film1917, 6);
  const addresseePage = await openDevice();

  await openAppAs(requesterPage, requester, '/friends');
  await requesterPage.getByRole('button', { name: 'Find people' }).click();
  await requesterPage.getByRole('searchbox', { name: 'Search by handle' }).fill(addressee.handle);
  await requesterPage.getByRole('button', { name: `Add friend, @${addressee.handle}` }).click();
  await expect(requesterPage.getByRole('button', { name: 'Cancel request' })).toBeVisible();

  await openAppAs(addresseePage, addressee);
  await addresseePage.getByRole('tab', { name: 'Friends, 1 new' }).click();
  await addresseePage.getByRole('button', { name: `Accept, @${requester.handle}` }).click();
  await addresseePage.getByRole('link', { name: `Name of ${requester.handle}` }).click();
  await expect(
    getRatings(addresseePage).getByRole('link', { name: 'Dune, rated 8' }),
  ).toBeVisible();

  await requesterPage.getByRole('tab', { name: 'Friends' }).click();
  await requesterPage.getByRole('button', { name: 'Refresh' }).click();
  await requesterPage.getByRole('link', { name: `Name of ${addressee.handle}` }).click();
  await expect(
    getRatings(requesterPage).getByRole('link', { name: '1917, rated 6' }),
  ).toBeVisible();
});

test("an unfriended member's profile and feed cards go with the next poll", async ({
  page,
  backend,
}) => {
  const { viewer, friend } = await createFriends(backend);
  await page.clock.install();
  await openAppAs(page, viewer);
  await page.getByRole('link', { name: `Profile of Name of ${friend.handle}` }).click();
  await expect(getRatings(page)).toContainText('Dune');

  await removeFriend(friend, viewer);
  // With the feed unreachable, its card can only go by leaving the cache.
  await page.route('**/me/feed*', () => undefined);
  await page.clock.fastForward(POLL_INTERVAL_MS);
  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('region', { name: 'Friend activity' })).not.toContainText(REVIEW);
});

test('an invite link opens the profile after a sign-up', async ({
  page,
  context,
  openDevice,
  backend,
}) => {
  const inviter = await backend.createMember();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on some systems only.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await openAppAs(page, inviter, '/friends');
  await keepToastsVisible(page);
  await page.getByRole('button', { name: 'Invite' }).click();
  await expect(page.getByText('Invite link copied')).toBeVisible();
  const inviteUrl = new URL(await page.evaluate(() => navigator.clipboard.readText()));

  const guestPage = await openDevice();
  const guestHandle = inviter.handle.replace('member', 'guest');
  await guestPage.goto(inviteUrl.pathname);
  await signInWithEmail(guestPage, backend, `${guestHandle}@example.org`);
  await guestPage.getByRole('textbox', { name: 'Handle' }).fill(guestHandle);
  await guestPage.getByRole('textbox', { name: 'Display name' }).fill('Guest');
  await guestPage.getByRole('button', { name: 'Save profile' }).click();
  await expect(
    guestPage.getByRole('button', { name: `Add friend, @${inviter.handle}` }),
  ).toBeVisible();
});

test('a spoiler stays covered until it is tapped', async ({ page, backend }) => {
  const { viewer } = await createFriends(backend, true);
  await openAppAs(page, viewer, '/title/film/438631');
  const cover = page.getByRole('button', { name: 'Contains spoilers' });
  await expect(cover).toBeVisible();
  await expect(page.getByText(REVIEW)).toHaveCount(0);
  await cover.click();
  await expect(page.getByText(REVIEW)).toBeVisible();
});

test('a reported review reaches the operator by mail', async ({ page, backend }) => {
  const { viewer, friend } = await createFriends(backend);
  await openAppAs(page, viewer);
  await page.getByRole('button', { name: 'Report the review' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect
    .poll(() => backend.smtp.messages.find(({ source }) => source.includes(friend.handle))?.source)
    .toContain(REVIEW);
});

test('a blocked member is listed in Settings until unblocked', async ({ page, backend }) => {
  const { viewer, friend } = await createFriends(backend);
  await openAppAs(page, viewer, `/member/${friend.handle}`);
  await keepToastsVisible(page);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block @' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByText(`Blocked @${friend.handle}`)).toBeVisible();

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Blocked members' }).click();
  await page.getByRole('button', { name: `Unblock @${friend.handle}` }).click();
  await expect(page.getByText('No one is blocked')).toBeVisible();
});
