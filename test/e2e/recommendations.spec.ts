import {
  listReceivedRecommendationsRoute,
  sendRecommendationRoute,
} from '@tracker/core/recommendations';
import { SAMPLE_KEYS } from '../../dev/sample-catalogue/index.ts';
import { createFriendship, createReviewActions } from '../support/friends.ts';
import { editTitle } from '../support/library.ts';
import type { Backend } from './support/backend.ts';
import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

const BOOK_PATH = `/title/${SAMPLE_KEYS.duneBook.replace(':', '/')}`;

async function createRecommendation(backend: Backend) {
  const sender = await backend.createMember({ display_name: 'Sender' });
  const recipient = await backend.createMember({ display_name: 'First Recipient' });
  await createFriendship(sender, recipient);
  await sender.api.callRoute(sendRecommendationRoute, {
    body: { title_key: SAMPLE_KEYS.duneBook, friend_ids: [recipient.id], note: 'worth it' },
  });
  return { sender, recipient };
}

test('the sheet reports for each friend, and one repeat does not stop the rest', async ({
  page,
  backend,
}) => {
  const { sender } = await createRecommendation(backend);
  const secondRecipient = await backend.createMember({ display_name: 'Second Recipient' });
  await createFriendship(sender, secondRecipient);

  await openAppAs(page, sender, BOOK_PATH);
  await page.getByRole('button', { name: 'Recommend to friend' }).click();
  await page.getByRole('checkbox', { name: 'First Recipient' }).click();
  await page.getByRole('checkbox', { name: 'Second Recipient' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('a long read');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    /Already recommended\s*First Recipient\s*Sent\s*Second Recipient/,
  );
  const inbox = await secondRecipient.api.callRoute(listReceivedRecommendationsRoute, {
    query: {},
  });
  expect(inbox.items).toMatchObject([{ note: 'a long read' }]);
});

test('offline, Send is disabled and the note is kept', async ({ page, context, backend }) => {
  const { sender } = await createRecommendation(backend);
  await openAppAs(page, sender, BOOK_PATH);
  await page.getByRole('button', { name: 'Recommend to friend' }).click();
  await page.getByRole('checkbox', { name: 'First Recipient' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('a long read');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('a long read');
});

test('opening the inbox shows what is new and clears the badge', async ({ page, backend }) => {
  const { recipient } = await createRecommendation(backend);
  await openAppAs(page, recipient);
  await page.getByRole('tab', { name: 'Friends, 1 new' }).click();
  await page.getByRole('radio', { name: 'Inbox (1)' }).click();
  await expect(page.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
});

test('a title added from the inbox remembers its dismissed recommendation', async ({
  page,
  backend,
}) => {
  const { recipient } = await createRecommendation(backend);
  await openAppAs(page, recipient, '/friends?section=inbox');
  await page.getByRole('button', { name: 'Add to watchlist' }).click();
  await page.getByRole('button', { name: 'Dismiss, Dune' }).click();
  await expect(page.getByText('No recommendations yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('link', { name: /Dune, Book.*Watchlist/ }).click();
  await expect(page.getByRole('region', { name: 'Recommended by' })).toContainText(
    /Sender.*worth it/,
  );
});

test('the sender sees that the friend finished the title, and their rating', async ({
  page,
  backend,
}) => {
  const { sender, recipient } = await createRecommendation(backend);
  await editTitle(recipient, SAMPLE_KEYS.duneBook, ...createReviewActions(9));
  await openAppAs(page, sender, '/friends?section=sent');
  await expect(page.getByRole('link', { name: /First Recipient.*Finished/ })).toBeVisible();
  await expect(page.getByText('Rated 9')).toBeVisible();

  await page.getByRole('link', { name: 'Dune, Book' }).click();
  await page.getByRole('button', { name: 'Recommend to friend' }).click();
  await expect(page.getByRole('checkbox', { name: 'First Recipient' })).toContainText(
    'Already read',
  );
});
