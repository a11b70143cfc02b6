import type { ScreenState } from './screenState';

export const INPUT_STATES: ScreenState[] = [];
