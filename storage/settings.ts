import * as v from 'valibot';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  MAX_HISTORY_LIMIT,
  MIN_HISTORY_LIMIT,
  type Settings,
  TIME_ZONES,
} from '@/types/settings';
import { validateResolverUrl } from '@/utils/resolver';
import type { KeyValueStore } from './keyValueStore';
import { parseRecord } from './parseRecord';

const SETTINGS_KEY = 'settings';
const SETTINGS_FORMAT = 1;

/** Replaces a choice that cannot be read. Unlike the defaults, it neither stores nor evicts an inspection. */
export const FALLBACK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  historyEnabled: false,
  historyLimit: MAX_HISTORY_LIMIT,
};

const FORMAT_SCHEMA = v.object({ format: v.number() });

const HISTORY_LIMIT_SCHEMA = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_HISTORY_LIMIT),
  v.maxValue(MAX_HISTORY_LIMIT),
);

const RESOLVER_URL_SCHEMA = v.pipe(
  v.string(),
  v.check((url) => validateResolverUrl(url).url !== null),
);

const SETTINGS_SCHEMA = v.object({
  historyEnabled: v.fallback(v.boolean(), FALLBACK_SETTINGS.historyEnabled),
  historyLimit: v.fallback(HISTORY_LIMIT_SCHEMA, FALLBACK_SETTINGS.historyLimit),
  autoReadClipboard: v.fallback(v.boolean(), FALLBACK_SETTINGS.autoReadClipboard),
  resolver: v.fallback(v.picklist(['system', 'doh']), FALLBACK_SETTINGS.resolver),
  dohUrl: v.fallback(v.nullable(RESOLVER_URL_SCHEMA), FALLBACK_SETTINGS.dohUrl),
  tz: v.fallback(v.picklist(TIME_ZONES), FALLBACK_SETTINGS.tz),
  appearance: v.fallback(v.picklist(APPEARANCES), FALLBACK_SETTINGS.appearance),
});

/** Rejects if the record cannot be read or has a newer format. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
  const text = await store.getItem(SETTINGS_KEY);
  if (text === null) return DEFAULT_SETTINGS;

  const format = parseRecord(FORMAT_SCHEMA, text)?.format ?? SETTINGS_FORMAT;
  if (format > SETTINGS_FORMAT)
    throw new Error(`settings have format ${format}; expected ${SETTINGS_FORMAT}`);
  return parseRecord(SETTINGS_SCHEMA, text) ?? FALLBACK_SETTINGS;
}

/** Merges `changes` into the stored record. It reads first, so that an unreadable record is never replaced. */
export async function saveSettings(store: KeyValueStore, changes: Partial<Settings>): Promise<void> {
  const record = { format: SETTINGS_FORMAT, ...(await loadSettings(store)), ...changes };
  await store.setItem(SETTINGS_KEY, JSON.stringify(record));
}
