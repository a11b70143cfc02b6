import { decodeBase64 } from '@/engine/shared/base64';
import { parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { decodeReadableText } from '@/engine/shared/readableText';
import { GOOGLE_HOST_PATTERN } from './googleHosts';
import type { Link } from './link';
import { decodeProofpointV2, decodeProofpointV3 } from './proofpoint';

type DestinationReader = (link: Link) => string | null;

/** `location` matches the host name followed by the path. It names the whole host, so no other site passes. */
type LinkWrapper = { service: string; location: RegExp; readDestination: DestinationReader };

/** A search term may accompany the destination, as in Google's `q`. */
const SCHEME_PREFIX = /^[a-z]+:\S/i;

/**
 * Returns the value of one of `names` in the query of `link`, with a `+` left as it is. Returns null if there
 * are several candidates, because one may be a decoy and only the service knows which it follows.
 */
export function findParameter(link: Link, ...names: string[]): string | null {
  const values = parseQueryParameters(link.query)
    .filter(({ name, rawValue }) => names.includes(name) && rawValue !== '')
    .map(({ rawValue }) => decodePercentEncoding(rawValue));
  const urls = values.filter((value) => SCHEME_PREFIX.test(value));
  const [value = null, ...otherValues] = new Set(urls.length > 0 ? urls : values);
  return otherValues.length === 0 ? value : null;
}

function createParameterReader(...names: string[]): DestinationReader {
  return (link) => findParameter(link, ...names);
}

function createSegmentReader(segmentIndex: number): DestinationReader {
  return ({ url }) => decodePercentEncoding(url.pathname.split('/').at(segmentIndex) ?? '');
}

/** Bing writes `a1` and then the destination in Base64url. */
function readBingDestination(link: Link): string | null {
  const bytes = decodeBase64(findParameter(link, 'u')?.slice('a1'.length) ?? '');
  return bytes && (decodeReadableText(bytes)?.text ?? null);
}

/** `/amp/s/host/path` stands for an https URL, and `/amp/host/path` for an http one. */
function readAmpDestination({ url }: Link): string {
  return url.pathname.replace(/^\/amp\/s\//, 'https://').replace(/^\/amp\//, 'http://') + url.search;
}

const readUrlParameter = createParameterReader('url');

const LINK_WRAPPERS: LinkWrapper[] = [
  {
    service: 'Microsoft Safe Links',
    location: /^(?:[\w-]+\.)?safelinks\.protection\.(?:outlook\.com|office365\.us)\//,
    readDestination: readUrlParameter,
  },
  {
    service: 'Microsoft Safe Links',
    location:
      /^(?:statics\.teams\.cdn\.office\.net|teams\.public\.onecdn\.static\.microsoft)\/evergreen-assets\/safelinks\//,
    readDestination: readUrlParameter,
  },
  {
    service: 'Proofpoint',
    location: /^urldefense(?:\.proofpoint)?\.(?:com|us)\/v1\//,
    readDestination: createParameterReader('u'),
  },
  {
    service: 'Proofpoint',
    location: /^urldefense(?:\.proofpoint)?\.(?:com|us)\/v2\//,
    readDestination: (link) => decodeProofpointV2(findParameter(link, 'u') ?? ''),
  },
  {
    service: 'Proofpoint',
    location: /^urldefense(?:\.proofpoint)?\.(?:com|us)\/v3\//,
    readDestination: ({ text }) => decodeProofpointV3(text),
  },
  {
    service: 'Google',
    location: new RegExp(`^${GOOGLE_HOST_PATTERN}/url$`),
    readDestination: createParameterReader('url', 'q'),
  },
  {
    service: 'Google AMP',
    location: new RegExp(`^${GOOGLE_HOST_PATTERN}/amp/`),
    readDestination: readAmpDestination,
  },
  { service: 'Bing', location: /^(?:www\.)?bing\.com\/ck\/a$/, readDestination: readBingDestination },
  {
    service: 'DuckDuckGo',
    location: /^duckduckgo\.com\/l\//,
    readDestination: createParameterReader('uddg'),
  },
  {
    service: 'YouTube',
    location: /^(?:www\.|m\.)?youtube\.com\/redirect$/,
    readDestination: createParameterReader('q'),
  },
  {
    service: 'Facebook',
    location: /^(?:l|lm|m|www)\.(?:facebook|messenger)\.com\/l\.php$/,
    readDestination: createParameterReader('u'),
  },
  { service: 'Instagram', location: /^l\.instagram\.com\//, readDestination: createParameterReader('u') },
  {
    service: 'LinkedIn',
    location: /^(?:www\.)?linkedin\.com\/(?:redir\/|safety\/go)/,
    readDestination: readUrlParameter,
  },
  { service: 'Slack', location: /^slack-redir\.net\/link$/, readDestination: readUrlParameter },
  {
    service: 'Steam',
    location: /^steamcommunity\.com\/linkfilter/,
    readDestination: createParameterReader('u', 'url'),
  },
  {
    service: 'Barracuda',
    location: /^linkprotect\.cudasvc\.com\/url$/,
    readDestination: createParameterReader('a'),
  },
  {
    service: 'Trend Micro',
    location: /^[\w.-]+\.trendmicro\.com\/wis\/clicktime\//,
    readDestination: readUrlParameter,
  },
  {
    service: 'Cisco Secure Email',
    location: /^secure-web\.cisco\.com\//,
    readDestination: createSegmentReader(-1),
  },
  {
    service: 'Amazon SES',
    location: /^[\w.-]+\.awstrack\.me\/L0\//,
    readDestination: createSegmentReader(2),
  },
];

/** Returns the service that rewrote `link` and the destination inside it, or null if no known service did. */
export function unwrapLink(link: Link): { service: string; destination: string } | null {
  const hostAndPath = link.url.hostname + link.url.pathname;
  const wrapper = LINK_WRAPPERS.find(({ location }) => location.test(hostAndPath));
  const destination = wrapper?.readDestination(link);
  return wrapper && destination ? { service: wrapper.service, destination } : null;
}
