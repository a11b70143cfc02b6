export const TIME_ZONES = ['local', 'utc'] as const;

export type TimeZone = (typeof TIME_ZONES)[number];

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export const MIN_HISTORY_LIMIT = 50;

export const MAX_HISTORY_LIMIT = 1000;

export const HISTORY_LIMIT_CHOICES = [MIN_HISTORY_LIMIT, 100, 200, 500, MAX_HISTORY_LIMIT];

export type Settings = {
  historyEnabled: boolean;
  historyLimit: number;
  autoReadClipboard: boolean;
  /** `system` is the default DNS-over-HTTPS resolver, because JavaScript cannot reach the phone's own. */
  resolver: 'system' | 'doh';
  dohUrl: string | null;
  tz: TimeZone;
  appearance: Appearance;
};

export const DEFAULT_SETTINGS: Settings = {
  historyEnabled: true,
  historyLimit: 200,
  autoReadClipboard: false,
  resolver: 'system',
  dohUrl: null,
  tz: 'local',
  appearance: 'dark',
};
