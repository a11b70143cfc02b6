export type TimeZone = 'local' | 'utc';

export type Appearance = 'dark' | 'light' | 'system';
