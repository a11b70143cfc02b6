import { cookieDetector } from './cookie';
import { curlCommandDetector } from './curlCommand';
import { httpMessageDetector } from './httpMessage';
import { jsonDetector } from './json';
import { keyValueDetector } from './keyValue';
import { queryStringDetector } from './queryString';
import { samlDetector } from './saml';
import { xmlDetector } from './xml';
import { yamlDetector } from './yaml';

export const STRUCTURED_DETECTORS = [
  jsonDetector,
  samlDetector,
  xmlDetector,
  curlCommandDetector,
  httpMessageDetector,
  cookieDetector,
  queryStringDetector,
  keyValueDetector,
  yamlDetector,
] as const;
