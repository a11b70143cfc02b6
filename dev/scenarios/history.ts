import { saveSettings } from '@/storage/settings';
import type { Scenarios } from './scenario';

export const HISTORY_SCENARIOS: Scenarios = {
  light: ({ storage }) => saveSettings(storage, { appearance: 'light' }),
};
