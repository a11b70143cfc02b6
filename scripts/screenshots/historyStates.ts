import type { ScreenState } from './screenState';

export const HISTORY_STATES: ScreenState[] = [];
