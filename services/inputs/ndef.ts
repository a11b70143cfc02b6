/** Decodes NDEF records. react-native-nfc-manager's decoders ignore UTF-16 and check no bounds. */
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { toHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { decodeReadableText } from '@/engine/shared/readableText';
import type { LabeledValue } from '@/types/inputs';

/** A record as the native module reports it. `tnf` is the type name format. */
export type NativeNdefRecord = { tnf: number; type: number[] | string; payload: number[] };

type NdefRecord = { tnf: number; type: string; payload: Uint8Array };

const TNF_WELL_KNOWN = 1;
const TNF_ABSOLUTE_URI = 3;
const TNF_MASK = 0x07;
const ID_LENGTH_FLAG = 0x08;
const SHORT_RECORD_FLAG = 0x10;
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/** Indexed by the first byte of a URI record (NFC Forum URI Record Type Definition). */
// prettier-ignore
const URI_PREFIXES = [
  '', 'http://www.', 'https://www.', 'http://', 'https://', 'tel:', 'mailto:', 'ftp://anonymous:anonymous@',
  'ftp://ftp.', 'ftps://', 'sftp://', 'smb://', 'nfs://', 'ftp://', 'dav://', 'news:', 'telnet://', 'imap:',
  'rtsp://', 'urn:', 'pop:', 'sip:', 'sips:', 'tftp:', 'btspp://', 'btl2cap://', 'btgoep://', 'tcpobex://',
  'irdaobex://', 'file://', 'urn:epc:id:', 'urn:epc:tag:', 'urn:epc:pat:', 'urn:epc:raw:', 'urn:epc:', 'urn:nfc:',
];

function decodeUri(payload: Uint8Array): string {
  return (URI_PREFIXES[payload[0] ?? 0] ?? '') + utf8toStringLoose(payload.subarray(1));
}

/** UTF-16 text is big-endian unless it starts with a byte order mark. */
function decodeText(payload: Uint8Array): string {
  const statusByte = payload[0] ?? 0;
  const textBytes = payload.subarray(1 + (statusByte & LANGUAGE_LENGTH_MASK));
  return legacyHookDecode(textBytes, statusByte & UTF16_FLAG ? 'utf-16be' : 'utf-8');
}

/** Splits a serialized message into records, and stops at one that runs past the end of `bytes`. */
function parseMessage(bytes: Uint8Array): NdefRecord[] {
  const records: NdefRecord[] = [];
  let offset = 0;

  function readBytes(byteCount: number): Uint8Array {
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  function readInteger(byteCount: number): number {
    return readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  while (offset < bytes.length) {
    const flags = readInteger(1);
    const typeLength = readInteger(1);
    const payloadLength = readInteger(flags & SHORT_RECORD_FLAG ? 1 : 4);
    const idLength = readInteger(flags & ID_LENGTH_FLAG ? 1 : 0);
    const type = latin1toString(readBytes(typeLength));
    offset += idLength;
    const payload = readBytes(payloadLength);
    if (offset <= bytes.length) records.push({ tnf: flags & TNF_MASK, type, payload });
  }
  return records;
}

/** Returns a poster's link and titles. Its action, size and icon records hold nothing to inspect. */
function decodeSmartPoster(payload: Uint8Array): LabeledValue[] {
  return parseMessage(payload).flatMap((record) => {
    if (record.tnf !== TNF_WELL_KNOWN) return [];
    if (record.type === 'U') return { label: 'Smart poster URI', text: decodeUri(record.payload) };
    return record.type === 'T' ? { label: 'Smart poster title', text: decodeText(record.payload) } : [];
  });
}

function decodeRecord({ tnf, type, payload }: NdefRecord): LabeledValue[] {
  if (tnf === TNF_WELL_KNOWN && type === 'U') return [{ label: 'URI record', text: decodeUri(payload) }];
  if (tnf === TNF_WELL_KNOWN && type === 'T') return [{ label: 'Text record', text: decodeText(payload) }];
  if (tnf === TNF_WELL_KNOWN && type === 'Sp') return decodeSmartPoster(payload);
  if (tnf === TNF_ABSOLUTE_URI) return [{ label: 'URI record', text: type }];
  return [
    { label: `${type || 'Untyped'} record`, text: decodeReadableText(payload)?.text ?? toHex(payload) },
  ];
}

/** Returns the values in `records`, without blank ones. A binary payload is given in hexadecimal. */
export function decodeNdefRecords(records: NativeNdefRecord[]): LabeledValue[] {
  return records
    .flatMap(({ tnf, type, payload }) =>
      decodeRecord({
        tnf,
        type: typeof type === 'string' ? type : utf8toStringLoose(Uint8Array.from(type)),
        payload: Uint8Array.from(payload),
      }),
    )
    .filter(({ text }) => text.trim() !== '');
}
