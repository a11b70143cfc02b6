import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection } from '@/engine/detector';
import { decodeBase64Prefix } from './base64Prefix';
import { appendItems, type Description, type ItemType } from './description';

/** `text` is the block as the input spells it, with both boundaries. `body` is the part between them. */
export type PemBlock = { label: string; text: string; body: string };

export type PemType = ItemType & { labelPattern: RegExp };

/** RFC 7468 has five hyphens. RFC 4716, for SSH keys, has four and a space. */
const BEGIN_BOUNDARY = /----[- ]BEGIN ([A-Z\d ]{0,40}[A-Z])[- ]----/g;
const END_BOUNDARY = /^----[- ]END [A-Z\d ]{1,42}-{1,5}/;
const MAX_BOUNDARY_LENGTH = 60;
const STRING_CONCATENATION = /["'`] ?\+|\+ ["'`]/g;

function findPemBlocks(text: string, labelPattern: RegExp): PemBlock[] {
  const blocks: PemBlock[] = [];
  for (const { 0: boundary, 1: label = '', index } of text.matchAll(BEGIN_BOUNDARY)) {
    if (!labelPattern.test(label)) continue;
    const bodyStart = index + boundary.length;
    const nextBoundary = text.indexOf('----', bodyStart);
    const bodyEnd = nextBoundary === -1 ? text.length : nextBoundary;
    const endBoundary = END_BOUNDARY.exec(text.slice(bodyEnd, bodyEnd + MAX_BOUNDARY_LENGTH))?.[0] ?? '';
    blocks.push({
      label,
      text: text.slice(index, bodyEnd + endBoundary.length),
      body: text.slice(bodyStart, bodyEnd),
    });
  }
  return blocks;
}

/** Returns the runs of Base64 in `body`, without header lines, escapes, indentation and source-code quotes. */
export function splitPemBody(body: string): string[] {
  const text = body
    .replaceAll('\\\n', '')
    .replace(/\\{1,4}[nr]/g, '\n')
    .split('\n')
    .filter((line) => !line.includes(':'))
    .join('\n')
    .replace(STRING_CONCATENATION, '');
  return text.match(/[^\s"'`,>#\\]+/g) ?? [];
}

/** Decodes `body` up to its padding, or up to the ellipsis or other character at which it was truncated. */
export function decodePemBody(body: string): Uint8Array {
  const base64 = /^[A-Za-z\d+/]*/.exec(splitPemBody(body).join(''))?.[0] ?? '';
  return decodeBase64Prefix(base64) ?? new Uint8Array(0);
}

/** A block that starts within a line is usually a member of JSON, YAML or a command, whose card should win. */
function getPemConfidence(text: string): ConfidenceLevel {
  const start = text.search(BEGIN_BOUNDARY);
  if (start === 0) return Confidence.certain;
  return text[start - 1] === '\n' ? Confidence.likely : Confidence.possible;
}

/** Describes the blocks in `text` whose label matches `labelPattern`. Returns null if there are none. */
export function detectPemBlocks(
  text: string,
  pemType: PemType,
  describeBlock: (block: PemBlock) => Description,
): Detection | null {
  if (!text.includes('BEGIN ')) return null;
  const [firstBlock, ...otherBlocks] = findPemBlocks(text, pemType.labelPattern);
  if (!firstBlock) return null;
  const otherItems = otherBlocks.map((block) => block.text);
  return {
    confidence: getPemConfidence(text),
    ...appendItems(describeBlock(firstBlock), otherItems, pemType),
  };
}
