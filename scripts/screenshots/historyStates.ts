import type { Page } from 'playwright-core';
import { pasteValue, pressControl, waitForText } from '@/scripts/preview/page';
import type { ScreenState } from './screenState';

async function swipeSecondRow(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: /^Base64/ }).filter({ visible: true });
  await row.waitFor();
  const box = await row.boundingBox();
  if (box === null) throw new Error('the Base64 row has no bounding box');
  await page.mouse.move(box.width - 60, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.width - 170, box.y + 20, { steps: 10 });
  await page.mouse.up();
}

async function failToSave(page: Page): Promise<void> {
  await pasteValue(page, '#ff6b35');
  await waitForText(page, /^Pasted/);
}

function createHistoryState(
  name: string,
  scenarios: string[],
  preparePage?: ScreenState['preparePage'],
): ScreenState {
  return { name: `history-${name}`, path: '/history', scenarios, preparePage };
}

/** Opens Settings, then presses each of `controls`. */
function createSettingsState(
  name: string,
  scenarios: string[],
  ...controls: [name: string | RegExp, role?: Parameters<typeof pressControl>[2]][]
): ScreenState {
  async function preparePage(page: Page): Promise<void> {
    for (const control of controls) await pressControl(page, ...control);
  }
  return { name: `settings-${name}`, path: '/settings', scenarios, preparePage };
}

export const HISTORY_STATES: ScreenState[] = [
  { name: 'home-recent', scenarios: ['history'] },
  { name: 'home-history-off', scenarios: ['history-off'] },
  { name: 'inspect-save-failure', scenarios: ['storage-full'], preparePage: failToSave },
  createHistoryState('empty', []),
  createHistoryState('days', ['history']),
  createHistoryState('search', ['history'], (page) => page.getByLabel('Search').fill('json')),
  createHistoryState('search-no-match', ['history'], (page) => page.getByLabel('Search').fill('zebra')),
  createHistoryState('swiped', ['history'], swipeSecondRow),
  createHistoryState('confirm-clear', ['history'], (page) => pressControl(page, 'Clear all')),
  createHistoryState('off', ['history-off']),
  createHistoryState('unreadable', ['history-unreadable']),
  createHistoryState('newer-format', ['history-newer-format']),
  {
    name: 'history-save-failure',
    scenarios: ['history', 'storage-full'],
    async preparePage(page) {
      await failToSave(page);
      await pressControl(page, 'Back');
      await pressControl(page, 'History', 'tab');
    },
  },
  createSettingsState('main', []),
  createSettingsState('save-failure', ['storage-full'], ['Keep history', 'switch']),
  createSettingsState('history-limit', [], [/^History limit/]),
  createSettingsState('confirm-limit', ['history-full'], [/^History limit/], [/^50 /, 'radio']),
  createSettingsState('confirm-history-off', ['history'], ['Keep history', 'switch']),
  createSettingsState('resolver', [], [/^DNS resolver/]),
  createSettingsState('time-zone', [], [/^Timestamps/]),
  createSettingsState('appearance', [], [/^Appearance/]),
  createSettingsState('privacy', [], ['About privacy']),
  createSettingsState('licenses', [], ['Licences and data']),
  createSettingsState('license-text', [], ['Licences and data'], [/^Public Sans/]),
  {
    name: 'settings-resolver-invalid',
    path: '/settings/custom-resolver',
    async preparePage(page) {
      await page.getByLabel('DNS-over-HTTPS address').fill('http://dns.example.com');
      await pressControl(page, 'Save');
    },
  },
];
