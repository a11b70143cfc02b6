import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, NestedValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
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
/** Certificates and keys have a few kilobytes. Decoding a megabyte takes over a second on Hermes. */
const MAX_BODY_LENGTH = 128 * 1024;

/** OpenSSL's `-text` output and the comments of a CA bundle only repeat what the card shows. */
const OPENSSL_TEXT_START = /^(?:Certificate(?: Request)?|(?:\w+ )?(?:Public|Private)-Key):(?:\n| \()/;
const COMMENT_LINE = /^#.*/gm;

function findPemBlocks(text: string, labelPattern = /./): PemBlock[] {
  const boundaries = [...text.matchAll(BEGIN_BOUNDARY)].filter(([, label = '']) => labelPattern.test(label));
  return boundaries.map(({ 0: boundary, 1: label = '', index: offset }) => {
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

/** Returns the part of `text` outside all PEM blocks as a value with its own card, so that no value in it is lost. */
function listSurroundingValues(text: string): NestedValue[] {
  if (OPENSSL_TEXT_START.test(text)) return [];
  const blocks = findPemBlocks(text);
  const gapStarts = [0, ...blocks.map((block) => block.offset + block.text.length)];
  const gaps = gapStarts.map((start, index) => text.slice(start, blocks[index]?.offset));
  const value = gaps.join('').replace(COMMENT_LINE, '').trim();
  return [{ role: 'companion', origin: 'surrounding text', value }];
}

function describeOversizedBlock({ label, text }: PemBlock): Description {
  return {
    verdict: createError('Too large to read'),
    headline: 'The limit is 128 KB for each block',
    fields: compact([createField('PEM label', label)]),
    secrets: label.includes('PRIVATE') ? [text] : [],
  };
}

/** Describes the blocks in `text` whose label matches `pemType.labelPattern`. Returns null if there are none. */
export function detectPemBlocks(
  text: string,
  pemType: PemType,
  describeBlock: (block: PemBlock) => Description,
): Detection | null {
  if (!text.includes('BEGIN ')) return null;
  const [firstBlock, ...otherBlocks] = findPemBlocks(text, pemType.labelPattern);
  if (!firstBlock) return null;
  const firstDescription =
    firstBlock.body.length > MAX_BODY_LENGTH ? describeOversizedBlock(firstBlock) : describeBlock(firstBlock);
  const otherItems = otherBlocks.map((block) => block.text);
  const description = appendItems(firstDescription, otherItems, pemType);
  return {
    ...description,
    confidence: getPemConfidence(text),
    nestedValues: [...(description.nestedValues ?? []), ...listSurroundingValues(text)],
  };
}
