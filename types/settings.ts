export type TimeZone = 'local' | 'utc';

export type Appearance = 'dark' | 'light' | 'system';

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
