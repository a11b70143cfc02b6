const MAX_LENGTH = 8192;

/** What a zone file, `dig`, `host` and `nslookup` print before the strings of a TXT record. */
const RECORD_PREFIX = /^\S{1,254}\s{1,40}(?:(?:\d+\s+)?(?:IN\s+)?TXT\s+|descriptive text |text =\s*)/i;

/**
 * Returns the content of the TXT record in `text` if it starts with `versionTag`, and otherwise null. The quoted
 * strings of a long record are joined without spaces (RFC 7208, section 3.3).
 */
export function readTxtRecord(text: string, versionTag: RegExp): string | null {
  if (text.length > MAX_LENGTH || !text.includes('=')) return null;
  const data = text.replace(RECORD_PREFIX, '');
  const isQuoted = data.startsWith('"') && data.endsWith('"');
  const record = isQuoted ? data.slice(1, -1).replace(/"\s*"/g, '') : data;
  return versionTag.test(record) && !record.includes('"') ? record.replaceAll('\\;', ';') : null;
}
