import { decodeQuotedPrintable } from '@/engine/shared/quotedPrintable';
import { parseSchemeFields, resolveEscapes, splitAtUnescaped } from './escapedFields';

/** `name` is in upper case and uses vCard's vocabulary. `types` are lower-case qualifiers such as "work". */
export type ContactProperty = { name: string; types: string[]; value: string };

/** An optional group, the name, parameters with optional quotes, and the value. */
const PROPERTY_PATTERN = /^(?:[\w-]{1,40}\.)?([\w-]{1,40})((?:;(?:[^:;"]|"[^"]{0,200}"){0,200}){0,10}):/;
const TYPE_PATTERN = /\b(?:home|work|cell|fax|pager)\b/g;
const STRUCTURED_PROPERTIES = ['N', 'ADR', 'ORG'];

/** The components are the family name, given name, middle names, prefix and suffix. */
function formatName([family, given, middle, prefix, suffix]: string[]): string {
  return [prefix, given, middle, family, suffix].filter(Boolean).join(' ');
}

function resolveText(text: string): string {
  return text.replace(/\\./g, (escape) => (/n/i.test(escape) ? '\n' : resolveEscapes(escape))).trim();
}

function formatValue(name: string, escapedValue: string): string {
  if (!STRUCTURED_PROPERTIES.includes(name)) return resolveText(escapedValue);
  const components = splitAtUnescaped(escapedValue, ';').map(resolveText);
  return name === 'N' ? formatName(components) : components.filter(Boolean).join(', ');
}

function parseProperty(line: string): ContactProperty | null {
  const [header, name, parameters = ''] = PROPERTY_PATTERN.exec(line) ?? [];
  if (header === undefined || name === undefined) return null;
  const rawValue = line.slice(header.length);
  const escapedValue = /QUOTED-PRINTABLE/i.test(parameters) ? decodeQuotedPrintable(rawValue) : rawValue;
  return {
    name: name.toUpperCase(),
    types: parameters.toLowerCase().match(TYPE_PATTERN) ?? [],
    value: formatValue(name.toUpperCase(), escapedValue),
  };
}

/** Joins folded lines and removes the embedded files, which are the bulk of a card that has one. */
export function unfoldVcard(text: string): string {
  return text.replace(/\n[ \t]/g, '').replace(/^(?:PHOTO|LOGO|SOUND|KEY)[;:].*/gim, '');
}

/** Splits `text` at each line end that is not a quoted-printable soft break of vCard 2.1. */
function splitLines(text: string): string[] {
  const lines: string[] = [];
  let hasSoftBreak = false;
  let isQuotedPrintable = false;
  for (const line of text.split('\n')) {
    if (!hasSoftBreak) isQuotedPrintable = /^[^:]{0,200}QUOTED-PRINTABLE/i.test(line);
    const previousPart: string = hasSoftBreak ? (lines.pop() ?? '') : '';
    hasSoftBreak = isQuotedPrintable && line.endsWith('=');
    lines.push(previousPart + (hasSoftBreak ? line.slice(0, -1) : line));
  }
  return lines;
}

/** Parses the properties of one or more unfolded vCards (RFC 6350, and versions 2.1 and 3.0). */
export function parseVcard(text: string): ContactProperty[] {
  return splitLines(text).flatMap((line) => parseProperty(line) ?? []);
}

export function parseMecard(text: string): ContactProperty[] {
  return parseSchemeFields(text).map(([name, escapedValue]) => ({
    name,
    types: [],
    value:
      name === 'N'
        ? formatName(splitAtUnescaped(escapedValue, ',').map(resolveText))
        : resolveText(escapedValue),
  }));
}
