import { apiKeyDetector } from './apiKey';
import { basicAuthDetector } from './basicAuth';
import { certificateRequestDetector } from './certificateRequest';
import { cvssDetector } from './cvss';
import { hashDetector } from './hash';
import { jweDetector } from './jwe';
import { jwkDetector } from './jwk';
import { jwtDetector } from './jwt';
import { otpauthDetector } from './otpauth';
import { passwordHashDetector } from './passwordHash';
import { privateKeyDetector } from './privateKey';
import { publicKeyDetector } from './publicKey';
import { signedCookieDetector } from './signedCookie';
import { sshKeyDetector } from './sshKey';
import { x509CertificateDetector } from './x509Certificate';

export const SECURITY_DETECTORS = [
  jwtDetector,
  jweDetector,
  signedCookieDetector,
  apiKeyDetector,
  privateKeyDetector,
  x509CertificateDetector,
  certificateRequestDetector,
  publicKeyDetector,
  sshKeyDetector,
  jwkDetector,
  otpauthDetector,
  basicAuthDetector,
  passwordHashDetector,
  hashDetector,
  cvssDetector,
] as const;
