import type { Scenarios } from './scenario';

export const HISTORY_SCENARIOS: Scenarios = {};
