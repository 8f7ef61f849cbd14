import { expect, test, type Page } from '@playwright/test';
import { sample, windowNumber } from '../__tests__/support/samplePack';
import { button, openApp } from './support/app';

const scrubber = (page: Page) => page.getByRole('slider', { name: 'Position in the track' });
const position = async (page: Page) => Number(await scrubber(page).getAttribute('aria-valuenow'));

test('"Audio intro" plays on after Back, skips, pauses, and rewinds at the end', async ({
  page,
}) => {
  await openApp(page, `/window/${windowNumber(1).id}`);
  await button(page, /^Audio intro/).click();
  await expect.poll(() => position(page)).toBeGreaterThan(0);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Audio' }).click();

  await button(page, 'Pause').click();
  const paused = await position(page);
  await button(page, 'Forward 15 seconds').click();
  await expect.poll(() => position(page)).toBeGreaterThanOrEqual(paused + 15);

  await scrubber(page).press('End');
  await expect.poll(() => position(page)).toBe(0);
  await button(page, 'Play').click();
  await expect.poll(() => position(page)).toBeGreaterThan(0);
});

test('a link to a track waits for Play', async ({ page }) => {
  await openApp(page, `/audio/${sample.tracks[0].id}`);
  await expect(page.getByRole('heading', { name: 'Transcript' })).toBeVisible();
  await button(page, 'Forward 15 seconds').click();
  await button(page, 'Play').click();
  await expect.poll(() => position(page)).toBeGreaterThan(15);
  await expect(button(page, 'Pause')).toBeVisible();
});
