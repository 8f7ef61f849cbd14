import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { writeSecondTour } from '../__tests__/support/secondTour';
import { serveSite } from '../tools/browser/site';
import { readPublishedContent } from '../tools/publishedPack';
import { button, openApp, shownText } from './support/app';

test('a tour for another city runs in the unchanged app', async ({ page }, testInfo) => {
  const [folder, out] = ['tour', 'published'].map(name => testInfo.outputPath(name));
  mkdirSync(folder, { recursive: true });
  await writeSecondTour(folder);
  execFileSync(process.execPath, ['--import', 'tsx', 'tools/pack/cli.ts', folder, '--out', out]);
  const { windows } = readPublishedContent(out);
  const site = await serveSite(out);

  await openApp(page, site.url);
  await expect(page.getByTestId(/^pin-/)).toHaveCount(windows.length);
  await page.getByTestId(`pin-${windows[0].id}`).click();
  await button(page, 'AR View').click();
  await expect(shownText(page, /^Then · /)).toBeVisible();
  site.close();
});
