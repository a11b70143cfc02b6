import { parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';
import { hasValidGs1CheckDigit } from './checkDigits';
import { type ApplicationIdentifier, readApplicationIdentifier } from './gs1Identifiers';

export type Gs1Element = { identifier: ApplicationIdentifier; data: string };

/** `unparsedText` is what follows the last element. `isMarked` means that the notation is unique to GS1. */
type Gs1Message = { elements: Gs1Element[]; unparsedText: string; isMarked: boolean };

const GROUP_SEPARATOR = '\x1d';
/** How scanner software and editors display the group separator. */
const VISIBLE_SEPARATORS = /<GS>|\{GS\}|\[GS\]|␝/g;
/** A symbology identifier (GS1-128, DataMatrix, QR Code or DataBar) or a leading FNC1. */
const MARKER_PATTERN = /^(?:\](?:C1|d2|Q3|e0)\x1d?|\x1d)/;
/** Without a marker, the message must start with a GTIN and go on, or with an SSCC. */
const LEADING_KEY_PATTERN = /^(?:0[12](\d{14})\x1d?\d\d[!-z]|00(\d{18}))/;
const PARENTHESIZED_ELEMENT_START = /(?=\(\d{2,4}\))/;
/** A GS1 Digital Link: the path from the GTIN onward, the GTIN and the query. After a year, `01` is a month. */
const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^\s?#]+?(?<!\/\d{4})\/(01\/(\d{14})(?:\/\d{2,3}\/[^\s/?#]+){0,3})\/?(\?[^\s#]*)?$/i;

function createElement(code: string, data: string): Gs1Element | null {
  const identifier = readApplicationIdentifier(code);
  return identifier?.code === code ? { identifier, data } : null;
}

function parseDigitalLink(text: string): Gs1Message | null {
  const [, path, gtin = '', query = ''] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  if (path === undefined || !hasValidGs1CheckDigit(gtin)) return null;
  const pathElements = [...path.matchAll(/(\d{2,3})\/([^/]+)/g)].map(([, code = '', data = '']) =>
    createElement(code, decodePercentEncoding(data)),
  );
  const queryElements = parseQueryParameters(query).map(({ name, value }) => createElement(name, value));
  return { elements: compact([...pathElements, ...queryElements]), unparsedText: '', isMarked: true };
}

function parseParenthesized(text: string): Gs1Message | null {
  const elements: Gs1Element[] = [];
  for (const part of text.split(PARENTHESIZED_ELEMENT_START)) {
    const [, code = '', data = ''] = /^\((\d{2,4})\)(.*)$/.exec(part.replace(/[\s\x1d]/g, '')) ?? [];
    const element = createElement(code, data);
    if (element === null) return null;
    elements.push(element);
  }
  // Numbered lists and area codes are also parenthesized, so a key or a date must vouch for the rest.
  const hasEvidence = elements.some(
    ({ identifier, data }) =>
      identifier.type !== undefined && data.length === identifier.length && /^\d+$/.test(data),
  );
  return hasEvidence || /^\(0[0-2]\)\d{12}/.test(text)
    ? { elements, unparsedText: '', isMarked: true }
    : null;
}

function parseConcatenated(text: string): Omit<Gs1Message, 'isMarked'> {
  const elements: Gs1Element[] = [];
  let unparsedText = text;
  let identifier = readApplicationIdentifier(unparsedText);
  while (identifier !== null) {
    const [segment = ''] = unparsedText.slice(identifier.code.length).split(GROUP_SEPARATOR, 1);
    const data = segment.slice(0, identifier.length);
    elements.push({ identifier, data });
    unparsedText = unparsedText.slice(identifier.code.length + data.length).replace(/^\x1d/, '');
    identifier = readApplicationIdentifier(unparsedText);
  }
  return { elements, unparsedText };
}

/** Parses a GS1 element string as printed, scanned or linked. The caller bounds the length of `text`. */
export function parseGs1Message(text: string): Gs1Message | null {
  if (/^http/i.test(text)) return parseDigitalLink(text);
  const unmarkedText = text.replace(VISIBLE_SEPARATORS, GROUP_SEPARATOR).replace(MARKER_PATTERN, '');
  if (unmarkedText.startsWith('(')) return parseParenthesized(unmarkedText);

  const isMarked = MARKER_PATTERN.test(text);
  if (!isMarked) {
    const [, gtin, sscc] = LEADING_KEY_PATTERN.exec(unmarkedText) ?? [];
    const key = gtin ?? sscc;
    if (key === undefined || /^0+$/.test(key) || !hasValidGs1CheckDigit(key)) return null;
  }
  const { elements, unparsedText } = parseConcatenated(unmarkedText);
  if (elements.length === 0 || (!isMarked && unparsedText !== '')) return null;
  return { elements, unparsedText, isMarked };
}
