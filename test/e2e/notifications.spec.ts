import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { createFriendship, sendRequest } from '../support/friends.ts';
import { countUnread, registerDevice } from '../support/notifications.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';
import { keepToastsVisible } from './support/timers.ts';

test('check 7: a recommendation is pushed, reaches the inbox and cannot be repeated', async ({
  page: senderPage,
  openDevice,
  backend,
}) => {
  const sender = await backend.createMember({ display_name: 'Sender' });
  const recipient = await backend.createMember({ display_name: 'Recipient' });
  await createFriendship(sender, recipient);
  // A browser has no push token, so the recipient's phone is registered through the API.
  const deviceToken = await registerDevice(recipient);
  const recipientPage = await openDevice();
  await recipientPage.clock.install();
  await openAppAs(recipientPage, recipient);
  await expect(recipientPage.getByText("Search for something you've seen")).toBeVisible();

  async function recommendBook() {
    await senderPage.getByRole('button', { name: 'Recommend to friend' }).click();
    await senderPage.getByRole('checkbox', { name: 'Recipient' }).click();
    await senderPage.getByRole('textbox', { name: 'Note' }).fill('short read');
    await senderPage.getByRole('button', { name: 'Send' }).click();
  }
  await openAppAs(senderPage, sender, `/title/${SAMPLE_KEYS.duneBook.replace(':', '/')}`);
  await recommendBook();

  await expect
    .poll(() => backend.expoPush.listMessages(deviceToken))
    .toMatchObject([{ title: 'Sender recommends Dune', body: '“short read”' }]);

  await recipientPage.clock.fastForward('00:20');
  await recipientPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await recipientPage.getByRole('link', { name: 'Unread: Sender recommends Dune' }).click();
  await expect(recipientPage.getByRole('radio', { name: 'Inbox' })).toBeChecked();
  await expect(recipientPage.getByText('short read')).toBeVisible();

  await recommendBook();
  await expect(senderPage.getByRole('alert').getByText('Already recommended')).toBeVisible();
  expect(backend.expoPush.listMessages(deviceToken)).toHaveLength(1);
});

test('a notification opens its screen, and is read on return', async ({ page, backend }) => {
  const member = await backend.createMember();
  const friend = await backend.createMember({ display_name: 'Friend' });
  await createFriendship(member, friend);

  await openAppAs(page, member, '/notifications');
  await page.getByRole('link', { name: 'Unread: Friend, Accepted your friend request' }).click();
  await expect(page).toHaveURL(`/member/${friend.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('link', { name: /^Friend, Accepted/ })).toBeVisible();
  await expect.poll(() => countUnread(member)).toBe(0);
});

test("Mark all read clears the bell's count", async ({ page, backend }) => {
  const member = await backend.createMember();
  await sendRequest(await backend.createMember(), member);
  await sendRequest(await backend.createMember(), member);

  await openAppAs(page, member);
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a toggle turned off in Settings stops its kind', async ({ page, backend }) => {
  const member = await backend.createMember();
  await openAppAs(page, member, '/settings');
  await page.getByRole('button', { name: 'Notifications' }).click();
  const saving = page.waitForResponse((response) => {
    const request = response.request();
    return request.method() === 'PATCH' && request.url().endsWith('/me/notification-settings');
  });
  await page.getByRole('switch', { name: 'Friend requests' }).click();
  await saving;
  await expect(page.getByRole('switch', { name: 'Friend requests' })).not.toBeChecked();

  await sendRequest(await backend.createMember(), member);
  expect(await countUnread(member)).toBe(0);
});

test('a toggle that cannot be saved reverts and shows the cause', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember(), '/settings/notifications');
  const toggle = page.getByRole('switch', { name: 'Releases' });
  await expect(toggle).toBeChecked();
  const error = { code: 'rate_limited', message: 'Try again in a minute' };
  await page.route('**/me/notification-settings', (route) =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await keepToastsVisible(page);
  await toggle.click();
  await expect(page.getByText(error.message)).toBeVisible();
  await expect(toggle).toBeChecked();
});
