import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, NestedValue } from '@/engine/detector';
import { decodeTruncatedBase64 } from '@/engine/shared/base64';
import { appendItems, type Description, type ItemType } from './description';

/**
 * `text` is the block as the input spells it, with both boundaries, and `offset` is its index in the input.
 * `body` is the part between the boundaries.
 */
export type PemBlock = { label: string; text: string; body: string; offset: number };

export type PemType = ItemType & { labelPattern: RegExp };

/** RFC 7468 has five hyphens. RFC 4716, for SSH keys, has four and a space. */
const BEGIN_BOUNDARY = /----[- ]BEGIN ([A-Z\d ]{0,40}[A-Z])[- ]----/g;
const END_BOUNDARY = /^----[- ]END [A-Z\d ]{1,42}-{1,5}/;
const MAX_BOUNDARY_LENGTH = 60;

const HEADER_LINE = /^[^:\n]*:.*/gm;
const STRING_CONCATENATION = /["'`] ?\+|\+ ["'`]/g;
/** White space, and the quotes, commas and markers of source code and quoted email. */
const BODY_SEPARATOR = /[\s"'`,>#\\]+/g;

/** OpenSSL's `-text` output and the comments of a CA bundle only repeat what the card shows. */
const OPENSSL_TEXT_START = /^(?:Certificate(?: Request)?|(?:\w+ )?(?:Public|Private)-Key):(?:\n| \()/;
const COMMENT_LINE = /^#.*/gm;

function findPemBlocks(text: string): PemBlock[] {
  return Array.from(text.matchAll(BEGIN_BOUNDARY), ({ 0: boundary, 1: label = '', index: offset }) => {
    const bodyStart = offset + boundary.length;
    const nextBoundary = text.indexOf('----', bodyStart);
    const bodyEnd = nextBoundary === -1 ? text.length : nextBoundary;
    const endBoundary = END_BOUNDARY.exec(text.slice(bodyEnd, bodyEnd + MAX_BOUNDARY_LENGTH))?.[0] ?? '';
    return {
      label,
      text: text.slice(offset, bodyEnd + endBoundary.length),
      body: text.slice(bodyStart, bodyEnd),
      offset,
    };
  });
}

function removeHeadersAndEscapes(body: string): string {
  return body
    .replaceAll('\\\n', '')
    .replace(/\\{1,4}[nr]/g, '\n')
    .replace(HEADER_LINE, '')
    .replace(STRING_CONCATENATION, '');
}

/** Returns the runs of Base64 in `body`, without header lines, escapes, indentation and source-code quotes. */
export function splitPemBody(body: string): string[] {
  return removeHeadersAndEscapes(body).split(BODY_SEPARATOR);
}

/** Decodes `body` up to its padding, or up to the ellipsis or other character at which it was truncated. */
export function decodePemBody(body: string): Uint8Array {
  const compactBody = removeHeadersAndEscapes(body).replace(BODY_SEPARATOR, '');
  return (
    decodeTruncatedBase64(compactBody.slice(0, compactBody.search(/[^A-Za-z\d+/]|$/))) ?? new Uint8Array(0)
  );
}

/**
 * A block that starts within a line is usually a member of JSON, YAML or a command, whose card should win. The
 * search for embedded values misses a truncated block, so that one keeps its own card.
 */
function getPemConfidence(text: string): ConfidenceLevel {
  const start = text.search(BEGIN_BOUNDARY);
  if (start === 0) return Confidence.certain;
  const isTruncated = !text.includes('--END ', start);
  return text[start - 1] === '\n' || isTruncated ? Confidence.likely : Confidence.possible;
}

/** Returns the part of `text` outside `blocks` as a value with its own card, so that no value in it is lost. */
function listSurroundingValues(text: string, blocks: PemBlock[]): NestedValue[] {
  if (OPENSSL_TEXT_START.test(text)) return [];
  const gapStarts = [0, ...blocks.map((block) => block.offset + block.text.length)];
  const gaps = gapStarts.map((start, index) => text.slice(start, blocks[index]?.offset));
  const value = gaps.join('').replace(COMMENT_LINE, '').trim();
  return [{ role: 'companion', origin: 'surrounding text', value }];
}

/** Describes the blocks in `text` whose label matches `pemType.labelPattern`. Returns null if there are none. */
export function detectPemBlocks(
  text: string,
  pemType: PemType,
  describeBlock: (block: PemBlock) => Description,
): Detection | null {
  if (!text.includes('BEGIN ')) return null;
  const blocks = findPemBlocks(text);
  const [firstBlock, ...otherBlocks] = blocks.filter(({ label }) => pemType.labelPattern.test(label));
  if (!firstBlock) return null;
  const otherItems = otherBlocks.map((block) => block.text);
  const description = appendItems(describeBlock(firstBlock), otherItems, pemType);
  return {
    ...description,
    confidence: getPemConfidence(text),
    nestedValues: [...(description.nestedValues ?? []), ...listSurroundingValues(text, blocks)],
  };
}
