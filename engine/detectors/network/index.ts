import { cidrDetector } from './cidr';
import { connectionStringDetector } from './connectionString';
import { defangedIocDetector } from './defangedIoc';
import { dmarcDetector } from './dmarc';
import { domainDetector } from './domain';
import { emailDetector } from './email';
import { hostPortDetector } from './hostPort';
import { ipv4Detector } from './ipv4';
import { ipv6Detector } from './ipv6';
import { macAddressDetector } from './macAddress';
import { signedUrlDetector } from './signedUrl';
import { spfDetector } from './spf';
import { urlDetector } from './url';
import { userAgentDetector } from './userAgent';
import { wildcardHostDetector } from './wildcardHost';
import { wrappedUrlDetector } from './wrappedUrl';

export const NETWORK_DETECTORS = [
  signedUrlDetector,
  wrappedUrlDetector,
  defangedIocDetector,
  connectionStringDetector,
  spfDetector,
  dmarcDetector,
  userAgentDetector,
  cidrDetector,
  ipv4Detector,
  macAddressDetector,
  ipv6Detector,
  hostPortDetector,
  urlDetector,
  emailDetector,
  wildcardHostDetector,
  domainDetector,
] as const;
