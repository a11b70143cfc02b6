import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { Confidence } from '@/engine/confidence';
import type { DetectOptions, Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { DerTag } from './der';
import type { Description } from './description';
import { CORRUPT_NOTICE, TRUNCATED_NOTICE } from './faults';
import { checkKeySize, createKeyFields, formatKey } from './keyInfo';
import { detectPemBlocks } from './pem';
import { splitPemBody } from './pemBody';
import { PEM_SUPERSEDED_KINDS } from './pemOrDer';
import { readPrivateKeyDump } from './privateKeyDump';
import { type PrivateKeyInfo, readDerKey, readPemKey, readPuttyKey } from './privateKeyFormats';

const PEM_TYPE = { kind: 'private-key', name: 'Key', labelPattern: /PRIVATE KEY(?: BLOCK)?$/ } as const;

const PUTTY_HEADER = 'PuTTY-User-Key-File-';
const SECRET_NOTICE = createWarning('This is a secret. Replace it if it has been shared.');

/** An 8192-bit RSA key has about 100 lines in PEM, and about 320 in OpenSSL's text form. */
const MAX_SECRET_LINE_COUNT = 400;
const MAX_SECRET_TEXT_LENGTH = 32 * 1024;
/** A shorter last line would mask unrelated text. */
const MIN_SECRET_LINE_LENGTH = 8;

/** A parent may spell the key with other line breaks or escapes, so each line is a secret of its own. */
function selectSecretLines(lines: string[]): string[] {
  return lines.filter((line) => line.length >= MIN_SECRET_LINE_LENGTH).slice(0, MAX_SECRET_LINE_COUNT);
}

function listSecretLines(body: string): string[] {
  return selectSecretLines(splitPemBody(body.slice(0, MAX_SECRET_TEXT_LENGTH)));
}

function describeKey(info: PrivateKeyInfo | null, keyText: string, secrets: string[]): Description {
  const keyField = createField('Private key', keyText, { isSecret: true });
  if (!info) {
    return {
      headline: 'Unreadable key',
      notices: [SECRET_NOTICE, CORRUPT_NOTICE],
      fields: compact([keyField]),
      secrets,
    };
  }
  const { format, key, isEncrypted, cipher, isTruncated, fields } = info;
  return {
    headline: key ? formatKey(key) : format,
    details: [isEncrypted ? 'Encrypted' : 'Not encrypted'],
    notices: compact([SECRET_NOTICE, isTruncated && TRUNCATED_NOTICE, key && checkKeySize(key)]),
    fields: compact([
      ...(key ? createKeyFields(key) : []),
      ...fields,
      createField('Encryption', isEncrypted ? (cipher ?? 'Passphrase') : 'None'),
      createField('Format', format),
      keyField,
    ]),
    secrets,
  };
}

function detectDerKey(bytes: Uint8Array): Detection | null {
  const info = bytes[0] === DerTag.sequence ? readDerKey(bytes) : null;
  // Without a PEM label, only a complete public part tells a key from other short sequences.
  const isRecognized = info && (info.format === 'PKCS #8' || info.key?.spki || info.key?.curve);
  if (!isRecognized) return null;
  return { confidence: Confidence.certain, ...describeKey(info, toBase64(bytes), [toHex(bytes)]) };
}

function detectPrivateKey(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string') return detectDerKey(value);
  if (value.startsWith(PUTTY_HEADER)) {
    return {
      confidence: Confidence.certain,
      ...describeKey(readPuttyKey(value), value, listSecretLines(value)),
    };
  }
  const dump = readPrivateKeyDump(value);
  const dumpSecrets = dump ? [value, ...selectSecretLines(dump.hexLines)] : [];
  const pemDetection = detectPemBlocks(value, PEM_TYPE, (block) =>
    describeKey(readPemKey(block, options), block.text, [...listSecretLines(block.body), ...dumpSecrets]),
  );
  if (!dump) return pemDetection;
  // The text form also reads as YAML or as hex, whose cards would show the numbers.
  return { ...(pemDetection ?? describeKey(dump.info, value, dumpSecrets)), confidence: Confidence.certain };
}

export const privateKeyDetector: Detector<'private-key'> = {
  kind: 'private-key',
  label: 'Private key',
  supersedes: PEM_SUPERSEDED_KINDS,
  detect: detectPrivateKey,
};
