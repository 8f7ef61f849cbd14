import { expect, test, type Page } from '@playwright/test';
import { button, openApp, shownText } from './support/app';

test.use({ serviceWorkers: 'block' });

const savedFilms = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('films')).keys()).length);

test('a login page is never saved as a film, and saved films can be removed', async ({ page }) => {
  await openApp(page, '/settings');
  await page.route('**/films/*', route => route.fulfill({ body: '<title>Sign in</title>' }));
  await button(page, /^Download all films/).click();
  await expect(shownText(page, /login page/)).toBeVisible();
  expect(await savedFilms(page)).toBe(0);

  await page.unrouteAll();
  await button(page, /^Download all films/).click();
  await button(page, 'Remove downloaded films').click();
  expect(await savedFilms(page)).toBeGreaterThan(0);
  await button(page, 'Remove').click();
  await expect(button(page, /^Download all films/)).toBeVisible();
  expect(await savedFilms(page)).toBe(0);
});
