import { createWarning } from '@/engine/shared/notices';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { parseHostName } from './hostName';
import { parseIpAddress } from './ipAddress';
import { isWebLink, type Link, readRawAuthority } from './link';
import { findWebhookToken } from './linkSecrets';
import { findSpecialRange } from './specialRanges';

/** Windows handlers that have been used to run code or open remote files from a link. */
const RISKY_SCHEME = /^(?:ms-msdt|ms-appinstaller|ms-officecmd|search-ms)$/;

function createUserInfoWarning(link: Link): Notice | null {
  const { username, password, hostname } = link.url;
  if (username === '' && password === '') return null;
  const [decoyHost = ''] = decodePercentEncoding(username).split(/[/?#]/);
  // A numeric password poses as the port of the decoy host.
  if (isWebLink(link) && parseHostName(decoyHost)?.hasKnownSuffix && /^\d{0,5}$/.test(password)) {
    return createWarning(`Goes to ${hostname}, not ${decoyHost}: the part before @ is only a user name`);
  }
  if (password !== '') return createWarning(`Contains a password, and goes to ${hostname}`);
  return isWebLink(link) ? createWarning(`Goes to ${hostname}: the part before @ is only a user name`) : null;
}

function createNumericHostWarning(link: Link): Notice | null {
  const { hostname } = link.url;
  const address = parseIpAddress(hostname.replace(/^\[|\]$/g, ''));
  if (!address || !isWebLink(link)) return null;
  if (address.kind() === 'ipv4' && readRawAuthority(link).hostAndPort.split(':')[0] !== hostname) {
    return createWarning(`The numeric host is a disguised form of ${hostname}`);
  }
  return findSpecialRange(address) ? null : createWarning('Goes to a numeric address instead of a domain');
}

/** Warns about the parts of `link` that can mislead or endanger the person who opens it. */
export function createUrlWarnings(link: Link): Notice[] {
  return compact([
    createUserInfoWarning(link),
    createNumericHostWarning(link),
    findWebhookToken(link) !== undefined &&
      createWarning('This webhook is a secret. Anyone who has it can post.'),
    RISKY_SCHEME.test(link.scheme) && createWarning('Starts a Windows tool that attackers use to run code'),
  ]);
}
