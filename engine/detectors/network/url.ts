import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { describeQueryParameters } from '@/engine/shared/members/queryParameters';
import { createError } from '@/engine/shared/notices';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { createLinkLookups, hasNetworkHost, type Link, parseLink, splitAtFirst } from './link';
import { listLinkSecrets } from './linkSecrets';
import { describeScriptUrl } from './scriptUrl';
import { removeTrackingParameters } from './trackingParameters';
import { readUrlForm, type UrlForm } from './urlForms';
import { createPartFields, listParameters, listPartValues } from './urlParts';
import { createUrlWarnings } from './urlWarnings';

/** An unescaped `#`, `/` or `?` in a password is a common reason for a URL to be invalid. */
const UNESCAPED_PASSWORD = /^[^:]+:\/\/[^:/]*:(.+)@/;

function describeMalformedUrl({ absoluteUrl, hasScheme }: UrlForm): Detection | null {
  if (!hasScheme) return null;
  const [scheme] = splitAtFirst(absoluteUrl, ':');
  return {
    confidence: Confidence.possible,
    verdict: createError('Invalid host, port or length'),
    headline: scheme,
    fields: compact([createField('Scheme', scheme)]),
    secrets: compact([UNESCAPED_PASSWORD.exec(absoluteUrl)?.[1]]),
  };
}

function describeLink(text: string, link: Link, { confidence, hasScheme }: UrlForm): Detection {
  const { url, scheme } = link;
  const parameters = listParameters(link);
  const parameterParts = describeQueryParameters(parameters);
  // The host stays in punycode, so that a look-alike name cannot pass for the real one.
  const target = hasNetworkHost(link) ? url.host : url.host + decodePercentEncoding(url.pathname);
  return {
    confidence,
    headline: target || scheme,
    details: compact([
      hasScheme && target !== '' && scheme,
      parameters.length > 0 && formatCount(parameters.length, 'parameter'),
    ]),
    fields: compact([
      createField('URL', text),
      hasScheme && createField('Scheme', scheme),
      ...createPartFields(link),
      ...parameterParts.fields,
      createInspectableField('Without tracking', removeTrackingParameters(link)),
    ]),
    notices: [...createUrlWarnings(link), ...parameterParts.notices],
    lookups: createLinkLookups(link),
    nestedValues: [...listPartValues(link), ...parameterParts.nestedValues],
    secrets: [...listLinkSecrets(link), ...parameterParts.secrets],
  };
}

function detectUrl(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const scriptUrl = describeScriptUrl(value);
  if (scriptUrl) return scriptUrl;
  const form = readUrlForm(value);
  if (!form) return null;
  const link = parseLink(form.absoluteUrl);
  return link ? describeLink(value, link, form) : describeMalformedUrl(form);
}

export const urlDetector: Detector<'url'> = {
  kind: 'url',
  label: 'URL',
  supersedes: ['url-encoding', 'query-string', 'key-value'],
  detect: detectUrl,
};
