import type { Card } from '@/engine/card';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { isWebLink, type Link, parseLink, readRawAuthority } from './link';
import { findParameter, unwrapLink } from './linkWrappers';
import { describeScriptUrl } from './scriptUrl';
import { readUrlForm } from './urlForms';

const MAX_LENGTH = 32_768;

/** Safe Links lists the mailbox that received the link among the `|`-separated items of `data`. */
function findRecipient(link: Link): string | undefined {
  return findParameter(link, 'data')
    ?.split('|', 5)
    .find((item) => item.includes('@'));
}

function isLink(text: string): boolean {
  return readUrlForm(text.replaceAll(' ', '%20')) !== null || describeScriptUrl(text) !== null;
}

/** A user name or a look-alike letter would make the headline name the wrong site, so it gets the parsed host. */
function formatDestination(destination: string): string {
  const link = parseLink(destination);
  if (!link || !isWebLink(link)) return destination;
  const { userInfo, hostAndPort } = readRawAuthority(link);
  const isHostPlain = userInfo === '' && hostAndPort.toLowerCase() === link.url.host;
  return isHostPlain ? destination : link.url.origin + link.url.pathname;
}

/** A link that was wrapped twice has the real destination in its child. */
function getFinalDestination(destination: string, children: Card[]): string {
  return children.find((child) => child.kind === 'wrapped-url')?.headline ?? destination;
}

function detectWrappedUrl(value: InputValue): Detection | null {
  const form = typeof value === 'string' && value.length <= MAX_LENGTH ? readUrlForm(value) : null;
  const link = form && parseLink(form.absoluteUrl);
  const unwrapped = link && isWebLink(link) ? unwrapLink(link) : null;
  if (!form || !link || !unwrapped || !isLink(unwrapped.destination)) return null;

  const { service, destination } = unwrapped;
  const headline = formatDestination(destination);
  return {
    confidence: form.confidence,
    headline,
    details: [`via ${service}`],
    fields: compact([
      createInspectableField('Destination', destination),
      createField('Wrapped by', service),
      createInspectableField('Wrapper host', link.url.hostname),
      createInspectableField('Sent to', findRecipient(link)),
    ]),
    // As a member, the destination does not lend its confidence to a variant with trailing punctuation.
    nestedValues: [{ role: 'member', origin: 'destination', value: destination.replaceAll(' ', '%20') }],
    describeChildren: (children) => getFinalDestination(headline, children),
  };
}

export const wrappedUrlDetector: Detector<'wrapped-url'> = {
  kind: 'wrapped-url',
  label: 'Wrapped link',
  supersedes: ['url'],
  detect: detectWrappedUrl,
};
