import { cborDetector } from './cbor';
import { deflateDetector } from './deflate';
import { fileSignatureDetector } from './fileSignature';
import { gzipDetector } from './gzip';
import { msgpackDetector } from './msgpack';
import { protobufDetector } from './protobuf';
import { zlibDetector } from './zlib';

export const BINARY_DETECTORS = [
  gzipDetector,
  zlibDetector,
  fileSignatureDetector,
  deflateDetector,
  cborDetector,
  msgpackDetector,
  protobufDetector,
] as const;
