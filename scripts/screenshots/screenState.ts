import type { Page } from 'playwright-core';

/** A state to capture: the sample scenarios to start from, the route to open and the steps to take. */
export type ScreenState = {
  name: string;
  scenarios?: string[];
  path?: string;
  preparePage?: (page: Page) => Promise<void>;
};
