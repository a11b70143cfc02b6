import { colorDetector } from './color';
import { contactCardDetector } from './contactCard';
import { coordinatesDetector } from './coordinates';
import { phoneNumberDetector } from './phoneNumber';
import { wifiDetector } from './wifi';

export const GENERAL_DETECTORS = [
  colorDetector,
  coordinatesDetector,
  wifiDetector,
  contactCardDetector,
  phoneNumberDetector,
] as const;
