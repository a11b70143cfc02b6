import { ibanDetector } from './iban';

export const COMMERCE_DETECTORS = [ibanDetector] as const;
