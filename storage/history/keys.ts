/** The format is part of every key, so this version cannot overwrite a record of another format. */
const HISTORY_FORMAT = 1;

const KEY_PREFIX = `history:${HISTORY_FORMAT}:`;
const ENTRY_KEY_SUFFIX = ':entry';

export function getEntryKey(id: string): string {
  return `${KEY_PREFIX}${id}${ENTRY_KEY_SUFFIX}`;
}

export function getInputKey(id: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${id}:input:${chunkIndex}`;
}

export function getResultsKey(id: string): string {
  return `${KEY_PREFIX}${id}:results`;
}

/** Returns the id of the inspection that a history `key` belongs to. */
export function getInspectionId(key: string): string {
  return key.slice(KEY_PREFIX.length, key.indexOf(':', KEY_PREFIX.length));
}

export function isHistoryKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function isEntryKey(key: string): boolean {
  return isHistoryKey(key) && key.endsWith(ENTRY_KEY_SUFFIX);
}

export function isNewerFormatKey(key: string): boolean {
  return !isHistoryKey(key) && Number(/^history:(\d+):/.exec(key)?.[1]) > HISTORY_FORMAT;
}
