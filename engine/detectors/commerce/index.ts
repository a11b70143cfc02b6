import { gtinDetector } from './gtin';
import { ibanDetector } from './iban';

export const COMMERCE_DETECTORS = [ibanDetector, gtinDetector] as const;
