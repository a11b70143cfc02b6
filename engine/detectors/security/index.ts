import { apiKeyDetector } from './apiKey';
import { jweDetector } from './jwe';
import { jwtDetector } from './jwt';

export const SECURITY_DETECTORS = [jwtDetector, jweDetector, apiKeyDetector] as const;
