import { expect, test } from './support/fixtures.ts';
import { openAppAs } from './support/sign-in.ts';

test('scrolling an element into view does not move the tab bar', async ({ page, backend }) => {
  await openAppAs(page, await backend.createMember());
  const shiftPx = await page.getByRole('tab', { name: 'Home' }).evaluate((tab) => {
    const initialTop = tab.getBoundingClientRect().top;
    tab.scrollIntoView();
    return initialTop - tab.getBoundingClientRect().top;
  });
  expect(shiftPx).toBe(0);
});
