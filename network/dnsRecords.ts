import { fromHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { ReportField } from '@/types/action';
import { compact } from '@/utils/compact';
import { type DnsAnswer, type DnsRecord, normalizeName, RECORD_TYPE_CODES } from './dnsQuery';

const TTL_UNITS = [
  { symbol: 'd', secondCount: 86_400, modulus: Infinity },
  { symbol: 'h', secondCount: 3600, modulus: 24 },
  { symbol: 'min', secondCount: 60, modulus: 60 },
  { symbol: 's', secondCount: 1, modulus: 60 },
];

const TXT_TOKEN = /\\(\d{3})|\\(.)|"|[^"\\]+/gs;

/** "5 min" or "1 h 30 s". */
function formatTtl(ttl: number): string {
  const parts = TTL_UNITS.map(({ symbol, secondCount, modulus }) => {
    const count = Math.floor(ttl / secondCount) % modulus;
    return count > 0 && `${count} ${symbol}`;
  });
  return compact(parts).join(' ') || '0 s';
}

/** Joins quoted segments and decodes their escapes (RFC 1035, section 5.1). Some resolvers send plain text. */
function decodeTxtData(data: string): string {
  if (!data.startsWith('"') || !data.endsWith('"')) return data;
  const chunks: number[][] = [];
  let isInsideQuotes = false;
  for (const [token, decimalByte, escapedCharacter] of data.matchAll(TXT_TOKEN)) {
    if (token === '"') isInsideQuotes = !isInsideQuotes;
    else if (decimalByte) chunks.push([Number(decimalByte)]);
    else if (isInsideQuotes) chunks.push([...utf8fromStringLoose(escapedCharacter ?? token)]);
  }
  return utf8toStringLoose(Uint8Array.from(chunks.flat()));
}

/** Converts the generic form, `\# <length> <hex>` (RFC 3597), to flags, tag and value (RFC 8659). */
function decodeCaaData(data: string): string {
  const [marker, , ...hexGroups] = data.split(' ');
  const hex = hexGroups.join('');
  if (marker !== '\\#' || !/^(?:[\da-f]{2}){2,}$/i.test(hex)) return data;
  const bytes = fromHex(hex);
  const [flags, tagLength = 0] = bytes;
  const tag = utf8toStringLoose(bytes.subarray(2, 2 + tagLength));
  return `${flags} ${tag} "${utf8toStringLoose(bytes.subarray(2 + tagLength))}"`;
}

function formatData({ type, data }: DnsRecord): string {
  const { CAA, CNAME, MX, NS, PTR, TXT } = RECORD_TYPE_CODES;
  if (type === TXT) return decodeTxtData(data);
  if (type === CAA) return decodeCaaData(data);
  // "0 ." is the null MX record (RFC 7505), whose dot is the whole name.
  const endsWithName = [CNAME, MX, NS, PTR].includes(type) && data !== '0 .';
  return endsWithName ? normalizeName(data) : data;
}

/**
 * One field for each distinct record, grouped by type. Every answer repeats the aliases that it followed,
 * and a record that belongs to an alias's target is labelled with that name.
 */
export function createRecordFields(queriedName: string, answers: DnsAnswer[]): ReportField[] {
  const allRecords = answers.flatMap(({ records }) => records);
  const distinctRecords = [
    ...new Map(allRecords.map((record) => [`${record.type} ${record.name} ${record.data}`, record])).values(),
  ];
  return Object.entries(RECORD_TYPE_CODES).flatMap(([typeName, typeCode]) =>
    distinctRecords
      .filter(({ type }) => type === typeCode)
      .map((record) => ({
        label: compact([
          typeName,
          record.TTL !== undefined && formatTtl(record.TTL),
          record.name !== queriedName && record.name,
        ]).join(' · '),
        value: formatData(record),
        inspectable: true,
      })),
  );
}
