import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

const LOGO_URL_PATTERN = 'https://www.themoviedb.org/**';

test("the content policy lets the credits show TMDB's logo", async ({ page, backend }) => {
  await page.route(LOGO_URL_PATTERN, (route) =>
    route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg" width="108" height="14"/>',
    }),
  );
  await openAppAs(page, await backend.createMember(), '/settings/credits');
  await expect(page.getByRole('img', { name: 'TMDB logo' })).toHaveJSProperty('naturalWidth', 108);
});

test('a logo that fails to load leaves the notice and no broken image', async ({
  page,
  backend,
}) => {
  await page.route(LOGO_URL_PATTERN, (route) => route.abort());
  await openAppAs(page, await backend.createMember(), '/settings/credits');
  await expect(page.getByText('This product uses TMDB and the TMDB APIs')).toBeVisible();
  await expect(page.getByAltText('TMDB logo')).toHaveCount(0);
});
