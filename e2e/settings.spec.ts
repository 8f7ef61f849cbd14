import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { sample } from '../__tests__/support/samplePack';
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

test('axe finds nothing serious in the settings, the sources and the audio guide', async ({
  page,
}) => {
  const paged = sample.sources.find(source => source.mediaUrls.length > 1);
  for (const path of ['/settings', '/sources', `/source/${paged.id}`, '/audio']) {
    await openApp(page, path);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => /serious|critical/.test(impact));
    expect(serious.flatMap(({ id, nodes }) => nodes.map(n => `${path} ${id} ${n.html}`))).toEqual(
      [],
    );
  }
});
