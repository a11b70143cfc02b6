import { apiKeyDetector } from './apiKey';

export const SECURITY_DETECTORS = [apiKeyDetector] as const;
