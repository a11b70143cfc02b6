import { bitcoinAddressDetector } from './bitcoinAddress';
import { ethereumAddressDetector } from './ethereumAddress';
import { gs1Detector } from './gs1';
import { gtinDetector } from './gtin';
import { ibanDetector } from './iban';
import { isbnDetector } from './isbn';
import { paymentCardDetector } from './paymentCard';

export const COMMERCE_DETECTORS = [
  ibanDetector,
  isbnDetector,
  paymentCardDetector,
  gtinDetector,
  gs1Detector,
  bitcoinAddressDetector,
  ethereumAddressDetector,
] as const;
