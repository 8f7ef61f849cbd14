import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Opens the app at a link. A new browser context goes through First run on the way. */
export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  const tabsOrBack = page
    .getByRole('tablist')
    .or(page.getByRole('button', { name: /^(Back|Zurück)$/ }));
  await expect(tabsOrBack.first()).toBeVisible({ timeout: 90_000 });
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens under the top one stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export async function standAt(page: Page, { lat, lng }, accuracy = 8) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Replaces all the user's records. The app reads them at its next start. */
export const storeRecords = (page: Page, records: Record<string, unknown>) =>
  page.evaluate(entries => {
    localStorage.clear();
    for (const [name, value] of entries) {
      localStorage.setItem(`timeWindows.${name}`, JSON.stringify({ formatVersion: 1, value }));
    }
  }, Object.entries(records));

/** What axe finds serious or critical. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
