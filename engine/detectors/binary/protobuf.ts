import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { formatCount } from '@/utils/format';
import { type DataNode, MAX_STRUCTURE_SIZE } from './dataNode';
import { describeOversizedStructure, describeStructure } from './describeStructure';
import { createMessageNode, parseFirstFields, parseProtobuf, type ProtobufField } from './parseProtobuf';
import { countPrintableCharacters } from './structureEvidence';

const GRPC_HEADER_SIZE = 5;
const MIN_TEXT_LENGTH = 4;
const MIN_UNORDERED_TEXT_LENGTH = 8;
const MIN_DISTINCT_FIELD_COUNT = 3;
const MAX_FIELD_NUMBER_GAP = 3;

/** gRPC puts a compression flag and a 32-bit length before each message. */
function removeGrpcHeader(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0 || bytes.length <= GRPC_HEADER_SIZE) return bytes;
  const messageSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(1);
  return messageSize === bytes.length - GRPC_HEADER_SIZE ? bytes.subarray(GRPC_HEADER_SIZE) : bytes;
}

/** Schemas number their fields from 1 with few gaps, and encoders write them in that order. */
function hasDenseNumbers(fields: ProtobufField[]): boolean {
  return fields.every(({ number }, index) => {
    const gap = number - (fields[index - 1]?.number ?? 0);
    return gap >= 0 && gap <= MAX_FIELD_NUMBER_GAP;
  });
}

function rateMessage(fields: ProtobufField[], message: DataNode, distinctCount: number): ConfidenceLevel {
  const textLength = countPrintableCharacters(message);
  if (textLength >= MIN_UNORDERED_TEXT_LENGTH) return Confidence.likely;
  if (!hasDenseNumbers(fields)) return Confidence.none;
  if (textLength >= MIN_TEXT_LENGTH || distinctCount >= MIN_DISTINCT_FIELD_COUNT) return Confidence.likely;
  return fields[0]?.number === 1 && fields[0].value.type !== 'bytes' ? Confidence.possible : Confidence.none;
}

/** Repeated bytes parse as a run of numbers, whereas large messages get their size from strings and messages. */
function startsAsMessage(bytes: Uint8Array): boolean {
  const fields = parseFirstFields(bytes);
  return fields !== null && hasDenseNumbers(fields) && fields.some(({ value }) => value.type !== 'literal');
}

function detectProtobuf(value: InputValue): Detection | null {
  if (typeof value === 'string') return null;
  const messageBytes = removeGrpcHeader(value);
  if (value.length > MAX_STRUCTURE_SIZE)
    return startsAsMessage(messageBytes) ? describeOversizedStructure(value.length) : null;

  const fields = parseProtobuf(messageBytes);
  if (!fields) return null;

  const message = createMessageNode(fields);
  const distinctCount = new Set(fields.map(({ number }) => number)).size;
  const isFramed = messageBytes !== value;
  const confidence = isFramed ? Confidence.likely : rateMessage(fields, message, distinctCount);
  if (confidence === Confidence.none) return null;
  return {
    ...describeStructure(message, value.length),
    confidence,
    headline: formatCount(distinctCount, 'field'),
    details: [isFramed ? 'gRPC message' : 'read without a schema'],
  };
}

export const protobufDetector: Detector<'protobuf'> = {
  kind: 'protobuf',
  label: 'Protobuf',
  detect: detectProtobuf,
};
