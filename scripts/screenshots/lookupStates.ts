import type { ScreenState } from './screenState';

export const LOOKUP_STATES: ScreenState[] = [];
