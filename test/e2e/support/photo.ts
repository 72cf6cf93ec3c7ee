import type { Page } from '@playwright/test';

/** Picks `buffer` as the avatar, in Profile Setup or Edit profile. */
export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Add a photo|Change photo/ }).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
