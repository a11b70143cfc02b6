import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { appendItems, type Description } from './description';
import { calculateLegacyDigest, formatColonHex } from './digests';
import { describeUnreadableBlock, TRUNCATED_NOTICE } from './faults';
import { checkKeySize, createKeyFields, formatKey } from './keyInfo';
import { detectPemBlocks, type PemBlock } from './pem';
import { decodePemBody } from './pemBody';
import { PEM_SUPERSEDED_KINDS } from './pemOrDer';
import { formatSshFingerprint, readSshKeyBlob, type SshCertificate, type SshKeyBlob } from './sshKeyBlob';
import { parseSshKeyLine, type SshKeyLine } from './sshKeyLine';

const PEM_TYPE = { kind: 'ssh-key', name: 'Key', labelPattern: /^SSH2 PUBLIC KEY$/ } as const;
const HASHED_HOST_PREFIX = '|1|';

function createFingerprintFields({ plainBlob, certificate }: SshKeyBlob): Field[] {
  const md5Fingerprint = formatColonHex(calculateLegacyDigest('md5', plainBlob)).toLowerCase();
  return compact([
    createField('Fingerprint', formatSshFingerprint(plainBlob)),
    createField('MD5 fingerprint', `MD5:${md5Fingerprint}`),
    certificate && createField('Signed by (unverified)', formatSshFingerprint(certificate.authorityBlob)),
  ]);
}

function createCertificateFields(certificate: SshCertificate, options: DetectOptions): Field[] {
  const { role, keyId, principals, period, serialNumber } = certificate;
  return compact([
    createField('Certificate type', role),
    createInspectableField('Key ID', keyId),
    createField('Principals', principals.join(', ')),
    createTimeField('Valid from', period.notBefore, options),
    createTimeField('Expires', period.expiresAt, options),
    createField('Serial number', serialNumber),
  ]);
}

function describeKey(line: SshKeyLine, options: DetectOptions): Description {
  const { key, certificate, isTruncated } = line.blob;
  const hosts = line.hosts?.startsWith(HASHED_HOST_PREFIX) ? 'hashed host name' : line.hosts;
  return {
    ...describeValidity(certificate?.period ?? {}, options.now),
    headline: certificate ? `${formatKey(key)} certificate` : formatKey(key),
    details: [certificate?.keyId || hosts || line.comment || 'Public key'],
    notices: compact([isTruncated && TRUNCATED_NOTICE, checkKeySize(key)]),
    fields: compact([
      ...createKeyFields(key),
      ...(isTruncated ? [] : createFingerprintFields(line.blob)),
      ...(certificate ? createCertificateFields(certificate, options) : []),
      createInspectableField('Comment', line.comment),
      createInspectableField('Hosts', line.hosts),
      createField('Options', line.options),
    ]),
  };
}

/** Describes a key in the format of RFC 4716, which PuTTY exports. */
function describeBlock({ label, body }: PemBlock, options: DetectOptions): Description {
  const bytes = decodePemBody(body);
  const blob = readSshKeyBlob(bytes);
  const comment = /^Comment: "?([^"\n]*)/m.exec(body)?.[1];
  return blob ? describeKey({ blob, comment }, options) : describeUnreadableBlock(label, bytes);
}

/** Describes `text` that has one key on each line, or one key that is wrapped over several lines. */
function describeLines(text: string, options: DetectOptions): Description | null {
  const [firstLine = '', ...otherLines] = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'));
  const firstKey = parseSshKeyLine(firstLine);
  if (!firstKey) return null;
  if (otherLines.every((line) => line.includes(' AAAA'))) {
    return appendItems(describeKey(firstKey, options), otherLines, PEM_TYPE);
  }
  const wrappedKey = firstKey.blob.isTruncated ? parseSshKeyLine(firstLine + otherLines.join('')) : null;
  return wrappedKey && describeKey(wrappedKey, options);
}

function describeBytes(bytes: Uint8Array, options: DetectOptions): Description | null {
  const startsWithShortString = bytes[0] === 0 && bytes[1] === 0 && bytes[2] === 0;
  const blob = startsWithShortString ? readSshKeyBlob(bytes) : null;
  return blob && describeKey({ blob }, options);
}

function detectSshKey(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value === 'string' && !value.includes('AAAA')) return null;
  const description =
    typeof value === 'string' ? describeLines(value, options) : describeBytes(value, options);
  if (description) return { confidence: Confidence.certain, ...description };
  return typeof value === 'string'
    ? detectPemBlocks(value, PEM_TYPE, (block) => describeBlock(block, options))
    : null;
}

export const sshKeyDetector: Detector<'ssh-key'> = {
  kind: 'ssh-key',
  label: 'SSH key',
  supersedes: PEM_SUPERSEDED_KINDS,
  detect: detectSshKey,
};
