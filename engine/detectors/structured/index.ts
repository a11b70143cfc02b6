import { jsonDetector } from './json';

export const STRUCTURED_DETECTORS = [jsonDetector] as const;
