import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { createHostValue } from './host';
import { parseHostName } from './hostName';
import { parseIpAddress } from './ipAddress';
import { splitAtFirst } from './link';

const MAX_LENGTH = 400;
const NAME_AND_ADDRESS = /^("[^"\n]{0,100}" ?|[^"<>@:=\n]{1,60})<([^\s<>]{3,320})>$/;
const ADDRESS = /^(.{1,128})@([^@]{1,253})$/;
/** RFC 5322 also allows `/`, `?`, `&` and braces, but pasted text that has them is a path, query or template. */
const DOT_ATOM = /^(?!['.])(?!.*\.\.)[\p{L}\p{M}\d_.%+=#'~-]+(?<!\.)$/u;
const QUOTED_STRING = /^"[^"]*"$/;
const ADDRESS_LITERAL = /^\[(?:IPv6:)?([\da-f:.]+)\]$/i;

/** Returns the host name or IP address that the part after `@` names, or null if it names neither. */
function readMailHost(domain: string): string | null {
  const literal = ADDRESS_LITERAL.exec(domain)?.[1];
  if (literal !== undefined) return parseIpAddress(literal) ? literal : null;
  return !domain.endsWith('.') && parseHostName(domain)?.hasKnownSuffix ? domain : null;
}

/** Mail clients often show only the display name, so phishing puts a trusted address there. */
function createDisplayNameNotices(displayName: string, address: string): Notice[] {
  const isMisleading =
    displayName.includes('@') && !displayName.toLowerCase().includes(address.toLowerCase());
  return isMisleading ? [createWarning(`The name shows another address, but mail goes to ${address}`)] : [];
}

function detectEmail(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !value.includes('@')) return null;
  const [, rawName = '', address = value] = NAME_AND_ADDRESS.exec(value) ?? [];
  const [, localPart = '', domain = ''] = ADDRESS.exec(address) ?? [];
  if (!DOT_ATOM.test(localPart) && !QUOTED_STRING.test(localPart)) return null;
  const host = readMailHost(domain);
  if (host === null) return null;

  const displayName = rawName.replaceAll('"', '').trim();
  const [, tag] = splitAtFirst(localPart, '+');
  // Bounce addresses contain `=`, but `to=name@example.com` is an assignment.
  const isAssignment = /^[a-z_.-]+=/i.test(localPart);
  return {
    confidence: isAssignment ? Confidence.unlikely : Confidence.certain,
    headline: address,
    details: displayName === '' ? [] : [displayName],
    fields: compact([
      createField('Address', address),
      createField('Name', displayName),
      createInspectableField('Local part', localPart),
      createField('Tag', tag),
      createInspectableField('Domain', domain),
    ]),
    notices: createDisplayNameNotices(displayName, address),
    nestedValues: [createHostValue('companion', host, 'domain')],
  };
}

export const emailDetector: Detector<'email'> = {
  kind: 'email',
  label: 'Email address',
  detect: detectEmail,
};
