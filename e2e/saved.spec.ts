import { expect, test } from '@playwright/test';
import { bookmarkOf, idsOf, visitOf } from '../__tests__/support/routeRecords';
import { sample } from '../__tests__/support/samplePack';
import { button, openApp, shownText, storeRecords } from './support/app';

test('a reset clears the visits, and hundreds of bookmarks stay and scroll', async ({ page }) => {
  const records = {
    visits: ['gone', ...idsOf(1, 2)].map(visitOf),
    bookmarks: sample.sources.map(({ id }) => bookmarkOf(id)),
  };
  await openApp(page, '/saved');
  await expect(shownText(page, '0/25')).toBeVisible();
  await storeRecords(page, records);
  await page.reload();
  await expect(shownText(page, '2/25')).toBeVisible();

  await button(page, 'Reset progress').click();
  await button(page, 'Reset').click();
  await expect(shownText(page, '0/25')).toBeVisible();

  const [oldest] = sample.sources;
  const rows = button(page, /, (Document|Photo|Film)( ·|$)/);
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(rows.last()).toContainText(oldest.title.en, { timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(100);
  await rows.last().click();
  await expect(page).toHaveURL(`/source/${oldest.id}`);
});
