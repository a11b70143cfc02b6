import type { Browser, Page } from 'playwright-core';
import { DOUBLE_TAP_MILLISECONDS } from '@/utils/doubleTap';

export type PageOptions = { scenarios?: string[]; path?: string; width?: number; height?: number };

/** Opens the preview at `baseUrl` in a phone-sized page with empty storage. */
export async function openPreview(
  browser: Browser,
  baseUrl: string,
  options: PageOptions = {},
): Promise<Page> {
  const { scenarios = [], path = '/', width = 390, height = 844 } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(baseUrl + path + (scenarios.length > 0 ? `?scenario=${scenarios.join(',')}` : ''), {
    timeout: 180_000,
  });
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  return page;
}

/** Presses the first visible control with the accessible `name`. */
export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'switch' | 'radio' = 'button',
): Promise<void> {
  // Without the delay, the app could ignore this click as the second tap of a double tap.
  await page.waitForTimeout(DOUBLE_TAP_MILLISECONDS);
  await page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().click();
}

export async function pasteValue(page: Page, value: string): Promise<void> {
  await page.evaluate((text) => navigator.clipboard.writeText(text), value);
  await pressControl(page, 'Paste');
}

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}
