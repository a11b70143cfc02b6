import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** Versions after 00 may append fields. */
const TRACEPARENT_PATTERN =
  /^(?:traceparent: ?)?([\da-f]{2})-([\da-f]{32})-([\da-f]{16})-([\da-f]{2})(-[\w-]{1,200})?$/i;
const SAMPLED_FLAG = 0x01;
const RANDOM_TRACE_ID_FLAG = 0x02;

/** W3C Trace Context tells a receiver to ignore a header with any of these faults. */
function findFault(version: string, traceId: string, parentId: string): string | null {
  if (version === 'ff') return 'Invalid version';
  if (/^0+$/.test(traceId)) return 'Trace ID is all zeros';
  if (/^0+$/.test(parentId)) return 'Parent ID is all zeros';
  return /[A-F]/.test(version + traceId + parentId) ? 'Must be lower case' : null;
}

function detectTraceparent(value: InputValue): Detection | null {
  const match = typeof value === 'string' ? TRACEPARENT_PATTERN.exec(value) : null;
  if (match === null) return null;
  const [, version = '', traceId = '', parentId = '', flagsHex = '', extraFields] = match;
  if (version === '00' && extraFields !== undefined) return null;
  const flags = parseInt(flagsHex, 16);
  const sampling = flags & SAMPLED_FLAG ? 'Sampled' : 'Not sampled';
  const fault = findFault(version, traceId, parentId);
  return {
    confidence: Confidence.certain,
    verdict: fault === null ? undefined : createError(fault),
    headline: sampling,
    details: [`trace ${traceId.slice(0, 8)}…`],
    fields: compact([
      createField('Trace ID', traceId),
      createField('Parent span ID', parentId),
      createField('Flags', flagsHex, {
        displayText: flags & RANDOM_TRACE_ID_FLAG ? `${sampling}, random trace ID` : sampling,
      }),
      createField('Version', version),
    ]),
  };
}

export const traceparentDetector: Detector<'traceparent'> = {
  kind: 'traceparent',
  label: 'Trace context',
  supersedes: ['http-message', 'yaml', 'key-value'],
  detect: detectTraceparent,
};
