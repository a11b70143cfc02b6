import type { DetectOptions } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { ByteReader } from './byteReader';
import { readDerElement } from './der';
import { readDerPrivateKey } from './derKeys';
import type { KeyInfo } from './keyInfo';
import { readOpenPgpKey } from './openPgpKey';
import type { PemBlock } from './pem';
import { decodePemBody } from './pemBody';
import { formatSshFingerprint, readSshKeyBlob, readSshText } from './sshKeyBlob';

/** What can be said about a private key without disclosing it. `key` is null if the encryption hides it. */
export type PrivateKeyInfo = {
  format: string;
  key: KeyInfo | null;
  isEncrypted: boolean;
  cipher?: string;
  isTruncated: boolean;
  fields: Field[];
};

const OPENSSH_MAGIC = 'openssh-key-v1\0';
const LEGACY_CIPHER_HEADER = /DEK-Info: ?([\w-]{1,40})/;

export function readDerKey(bytes: Uint8Array): PrivateKeyInfo | null {
  const root = readDerElement(bytes);
  const derKey = readDerPrivateKey(root);
  if (!derKey) return null;
  return { ...derKey, isEncrypted: derKey.cipher !== undefined, isTruncated: root.isTruncated, fields: [] };
}

/** Both SSH formats keep the public key outside the encrypted part. */
function describeSshKey(format: string, publicBlob: Uint8Array, cipher: string): PrivateKeyInfo | null {
  const blob = readSshKeyBlob(publicBlob);
  if (!blob) return null;
  const isEncrypted = cipher !== 'none';
  return {
    format,
    key: blob.key,
    isEncrypted,
    cipher: isEncrypted ? cipher : undefined,
    isTruncated: blob.isTruncated,
    fields: compact([!blob.isTruncated && createField('Fingerprint', formatSshFingerprint(blob.plainBlob))]),
  };
}

/** The layout is in OpenSSH's PROTOCOL.key. */
function readOpenSshKey(bytes: Uint8Array): PrivateKeyInfo | null {
  const reader = new ByteReader(bytes);
  reader.readBytes(OPENSSH_MAGIC.length);
  const cipher = readSshText(reader);
  // The name and options of the key derivation function, and the count of keys.
  reader.readPrefixedBytes();
  reader.readPrefixedBytes();
  reader.readUnsigned(4);
  const info = describeSshKey('OpenSSH', reader.readPrefixedBytes(), cipher);
  reader.readPrefixedBytes();
  return info && { ...info, isTruncated: reader.isTruncated };
}

/** Reads the text of a PuTTY `.ppk` file. */
export function readPuttyKey(text: string): PrivateKeyInfo | null {
  const cipher = /^Encryption: (\S+)/m.exec(text)?.[1];
  const publicBlob = decodeBase64(/^Public-Lines: \d+\n([A-Za-z\d+/=\n]+)\n/m.exec(text)?.[1] ?? '');
  const info = cipher && publicBlob ? describeSshKey('PuTTY', publicBlob, cipher) : null;
  const commentField = createInspectableField('Comment', /^Comment: (.*)/m.exec(text)?.[1]);
  return (
    info && {
      ...info,
      isTruncated: !text.includes('Private-MAC:'),
      fields: compact([...info.fields, commentField]),
    }
  );
}

export function readPemKey({ label, body }: PemBlock, options: DetectOptions): PrivateKeyInfo | null {
  const cipher = LEGACY_CIPHER_HEADER.exec(body)?.[1];
  if (cipher !== undefined) {
    const key = { algorithm: label.replace(' PRIVATE KEY', '') };
    return { format: 'OpenSSL', key, isEncrypted: true, cipher, isTruncated: false, fields: [] };
  }
  const bytes = decodePemBody(body);
  if (label.startsWith('OPENSSH')) return readOpenSshKey(bytes);
  if (!label.startsWith('PGP')) return readDerKey(bytes);
  const openPgpKey = readOpenPgpKey(bytes, options);
  return openPgpKey && { format: 'OpenPGP', ...openPgpKey };
}
