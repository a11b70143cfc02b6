import { cidrDetector } from './cidr';
import { domainDetector } from './domain';
import { ipv4Detector } from './ipv4';
import { ipv6Detector } from './ipv6';
import { macAddressDetector } from './macAddress';
import { wildcardHostDetector } from './wildcardHost';

export const NETWORK_DETECTORS = [
  cidrDetector,
  ipv4Detector,
  macAddressDetector,
  ipv6Detector,
  wildcardHostDetector,
  domainDetector,
] as const;
