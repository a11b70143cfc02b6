import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { isAmbiguousName } from './ambiguousNames';
import { createHostValue } from './host';
import { parseHostName } from './hostName';
import { parseIpv4, parseIpv6 } from './ipAddress';
import { findService } from './ports';

const HOST_AND_PORT = /^(\[[^\]]{2,80}\]|[^\s:/]{1,253}):(\d{1,5})$/;
const MAX_PORT = 65_535;
/** A lower number after a word is more often a line number or an image tag, as in `node:22`. */
const MIN_DISTINCTIVE_PORT = 1024;

function isIpLiteral(host: string): boolean {
  return (host.startsWith('[') ? parseIpv6(host.slice(1, -1).replace(/%.*/, '')) : parseIpv4(host)) !== null;
}

function rateHost(host: string, port: number): ConfidenceLevel {
  if (isIpLiteral(host)) return Confidence.certain;
  const name = parseHostName(host);
  if (!name) return Confidence.none;
  if (name.hasKnownSuffix && !isAmbiguousName(host, name)) return Confidence.certain;
  const isDistinctivePort = findService(port) !== null && (port >= MIN_DISTINCTIVE_PORT || port === 443);
  return isDistinctivePort ? Confidence.possible : Confidence.none;
}

function detectHostPort(value: InputValue): Detection | null {
  const [, host, portText] = (typeof value === 'string' && HOST_AND_PORT.exec(value)) || [];
  const port = Number(portText);
  if (host === undefined || port > MAX_PORT) return null;
  const confidence = rateHost(host, port);
  if (confidence === Confidence.none) return null;

  const service = findService(port);
  return {
    confidence,
    headline: `Port ${port}`,
    details: compact([service, host]),
    fields: compact([
      createInspectableField('Host', host),
      createField('Port', port),
      createField('Usual service', service),
    ]),
    nestedValues: [createHostValue('member', host)],
  };
}

export const hostPortDetector: Detector<'host-port'> = {
  kind: 'host-port',
  label: 'Host and port',
  detect: detectHostPort,
};
