import { Confidence } from '@/engine/confidence';
import type { Detection, InputValue } from '@/engine/detector';
import { DerTag } from './der';
import type { Description } from './description';
import { describeUnreadableBlock } from './faults';
import { detectPemBlocks, type PemType } from './pem';
import { decodePemBody } from './pemBody';

/** The kinds that also match a PEM block with escapes or a preamble, or its DER bytes. */
export const PEM_SUPERSEDED_KINDS = ['escaped-string', 'file-signature', 'key-value', 'yaml'];

/**
 * Detects a structure that comes as PEM text or as DER bytes. `describe` returns null for another structure,
 * and its `label` is undefined for DER bytes.
 */
export function detectPemOrDer(
  value: InputValue,
  pemType: PemType,
  describe: (bytes: Uint8Array, label?: string) => Description | null,
): Detection | null {
  if (typeof value === 'string') {
    return detectPemBlocks(value, pemType, ({ label, body }) => {
      const bytes = decodePemBody(body);
      return describe(bytes, label) ?? describeUnreadableBlock(label, bytes);
    });
  }
  const description = value[0] === DerTag.sequence ? describe(value) : null;
  return description && { confidence: Confidence.certain, ...description };
}
