import { colorDetector } from './color';
import { coordinatesDetector } from './coordinates';

export const GENERAL_DETECTORS = [colorDetector, coordinatesDetector] as const;
