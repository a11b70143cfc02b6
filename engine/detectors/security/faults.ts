import { createField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import type { Description } from './description';

export const TRUNCATED_NOTICE = createError('Cut short: part of it is missing');
export const CORRUPT_NOTICE = createError('Corrupt: part of it cannot be read');

/** Describes a PEM block whose `bytes` do not have the structure that its `label` promises. */
export function describeUnreadableBlock(label: string, bytes: Uint8Array): Description {
  return {
    verdict: createError('Cannot be read'),
    headline: bytes.length === 0 ? 'Nothing follows the BEGIN line' : 'Corrupt or cut short',
    fields: compact([
      createField('PEM label', label),
      createField('Size', formatCount(bytes.length, 'byte')),
    ]),
  };
}
