import type { Browser, Page } from 'playwright-core';
import { openPreview, type PageOptions } from '@/scripts/preview/page';
import { CORE_STATES } from './coreStates';
import { HISTORY_STATES } from './historyStates';
import { INPUT_STATES } from './inputStates';
import { LOOKUP_STATES } from './lookupStates';
import type { ScreenState } from './screenState';

export const ALL_STATES = [...CORE_STATES, ...HISTORY_STATES, ...INPUT_STATES, ...LOOKUP_STATES];

const RENDER_DELAY_MILLISECONDS = 300;

/** Opens a page in `state`. The scenarios in `options` apply in addition to the state's own. */
export async function openState(
  browser: Browser,
  baseUrl: string,
  state: ScreenState,
  options: PageOptions,
): Promise<Page> {
  const scenarios = [...(state.scenarios ?? []), ...(options.scenarios ?? [])];
  const page = await openPreview(browser, baseUrl, { ...options, path: state.path, scenarios });
  await state.preparePage?.(page);
  await page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
  return page;
}
