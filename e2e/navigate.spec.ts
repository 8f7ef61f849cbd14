import { expect, test } from '@playwright/test';
import { windowNumber } from '../__tests__/support/samplePack';
import { button, openApp, shownText, standAt } from './support/app';
import { northOf, pins } from './support/map';

const first = windowNumber(1);

test('acceptance 4: 5 s within 30 m asks to open AR, marks the visit, and Saved shows 1/25', async ({
  page,
}) => {
  await standAt(page, northOf(first, -430));
  await openApp(page);
  await page.getByTestId(`pin-${first.id}`).tap();
  await button(page, 'Navigate').tap();
  await expect(page.getByTestId('distance')).toHaveText('430 m');
  await expect(shownText(page, 'About 7 min on foot (estimate)')).toBeVisible();
  await expect(pins(page)).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeInViewport();

  await standAt(page, northOf(first, -20));
  await expect(page.getByTestId('distance')).toHaveText('20 m');
  await expect(shownText(page, 'Open AR view?')).toBeVisible();
  await button(page, 'Not now').tap();
  await expect(pins(page)).toHaveAccessibleName(/Visited$/);

  await button(page, 'Back').tap();
  await button(page, 'Back').tap();
  await page.getByRole('tab', { name: 'Saved' }).tap();
  await expect(shownText(page, '1/25')).toBeVisible();
});

test('it works offline, after the watch has restarted, and without a wake lock', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', error => errors.push(error));
  await page.addInitScript('delete Navigator.prototype.wakeLock');
  await standAt(page, northOf(first, 300));
  await openApp(page);
  for (const name of ['Audio', 'Map', 'Audio', 'Map']) await page.getByRole('tab', { name }).tap();
  await page.getByTestId(`pin-${first.id}`).tap();
  await button(page, 'Navigate').tap();

  await page.context().setOffline(true);
  await standAt(page, northOf(first, 250));
  await expect(page.getByTestId('distance')).toHaveText('250 m');
  await expect(shownText(page, 'Offline: straight line and distance only.')).toBeVisible();
  await expect(page.getByTestId('way')).toBeAttached();
  await button(page, 'Back').tap();
  await expect(button(page, 'Navigate')).toBeVisible();
  expect(errors).toEqual([]);
});
