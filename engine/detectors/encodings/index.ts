import { base32Detector } from './base32';
import { base58Detector } from './base58';
import { base64Detector } from './base64';
import { base85Detector } from './base85';
import { binaryDetector } from './binary';
import { charCodesDetector } from './charCodes';
import { dataUriDetector } from './dataUri';
import { escapedStringDetector } from './escapedString';
import { hexDetector } from './hex';
import { hexdumpDetector } from './hexdump';
import { htmlEntitiesDetector } from './htmlEntities';
import { mimeWordDetector } from './mimeWord';
import { morseDetector } from './morse';
import { quotedPrintableDetector } from './quotedPrintable';
import { rot13Detector } from './rot13';
import { urlEncodingDetector } from './urlEncoding';

export const ENCODING_DETECTORS = [
  dataUriDetector,
  mimeWordDetector,
  hexdumpDetector,
  morseDetector,
  binaryDetector,
  charCodesDetector,
  quotedPrintableDetector,
  htmlEntitiesDetector,
  escapedStringDetector,
  urlEncodingDetector,
  hexDetector,
  base32Detector,
  base64Detector,
  base58Detector,
  base85Detector,
  rot13Detector,
] as const;
