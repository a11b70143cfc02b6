import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import { isAmbiguousName } from './ambiguousNames';
import { parseHostName } from './hostName';
import { parseIpv4 } from './ipAddress';
import { rateOpenEndedValue } from './pastedText';

/** A pasted link as an absolute URL. `hasScheme` is false if `absoluteUrl` has an assumed scheme. */
export type UrlForm = { absoluteUrl: string; hasScheme: boolean; confidence: ConfidenceLevel };

const HIERARCHICAL_URL = /^[a-z][a-z\d+.-]{1,63}:\/\/./i;
/** Browsers repair `https:/host` and `https:\\host`, so phishing links use them to pass filters. */
const MISSPELLED_WEB_URL = /^https?:[/\\]{1,2}\w/i;
/** Schemes without `//` need a list, because `name:value` is common in other text. */
const OPAQUE_URL =
  /^(?:mailto|tel|sms|smsto|sips?|xmpp|facetime|callto|skype|magnet|urn(?!:uuid:)|about|blob|view-source|intent|spotify|bitcoin|ethereum|lightning|search-ms|ms-[a-z-]{2,30}):\S|^file:\/|^[a-z]{2,3}(?:\.[a-z\d-]{1,63}){2,5}:\//i;
/** `SMSTO:number:text` from a QR code, whose text keeps its spaces. */
const TEXT_MESSAGE = /^smsto:[+\d]{3,16}:/i;
const SCHEMELESS_URL = /^(?:\/\/)?([^\s/?#:@]{4,253})(:\d{1,5})?[/?#]/;
const SCP_ADDRESS = /^(git@[a-z\d.-]{4,253}):(?=[\w~/])/i;
/** A Kubernetes API version or label key, such as `cert-manager.io/v1` or `app.kubernetes.io/name`. */
const KUBERNETES_NAME = /^[\w.-]+\/v\d\w*$|^[\w.-]+\.(?:k8s|kubernetes)\.io\/[\w.-]+$/;
/** An address followed by a prefix length or a mask is a range, even if it is an invalid one. */
const ADDRESS_RANGE = /^[\d.]+\/[\d.]+$/;

function rateSchemelessUrl(text: string): ConfidenceLevel {
  const [prefix, host = '', port] = SCHEMELESS_URL.exec(text) ?? [];
  if (prefix === undefined) return Confidence.none;
  if (parseIpv4(host)) return ADDRESS_RANGE.test(text) ? Confidence.none : Confidence.certain;
  const name = parseHostName(host);
  const hasOnlyPunctuation = prefix.length === text.length && !text.endsWith('/');
  if (!name?.hasKnownSuffix || hasOnlyPunctuation) return Confidence.none;
  if (KUBERNETES_NAME.test(text) && !host.startsWith('api.')) return Confidence.unlikely;
  // `README.md#usage` names a file, but a file has no path below it, so `bun.sh/docs` is a link.
  const hasPathOrPort = port !== undefined || prefix.endsWith('/');
  return hasPathOrPort || !isAmbiguousName(host, name) ? Confidence.certain : Confidence.none;
}

function findForm(text: string): UrlForm | null {
  if (HIERARCHICAL_URL.test(text) || MISSPELLED_WEB_URL.test(text) || OPAQUE_URL.test(text)) {
    return { absoluteUrl: text, hasScheme: true, confidence: Confidence.certain };
  }
  if (SCP_ADDRESS.test(text)) {
    return {
      absoluteUrl: text.replace(SCP_ADDRESS, 'ssh://$1/'),
      hasScheme: true,
      confidence: Confidence.certain,
    };
  }
  const confidence = rateSchemelessUrl(text);
  if (confidence === Confidence.none) return null;
  return { absoluteUrl: `https://${text.replace(/^\/\//, '')}`, hasScheme: false, confidence };
}

/** Recognises the ways in which people write one link. Returns null for any other text. */
export function readUrlForm(text: string): UrlForm | null {
  const form = findForm(text);
  if (!form || (/\s/.test(text) && !TEXT_MESSAGE.test(text))) return null;
  return form.confidence === Confidence.certain ? { ...form, confidence: rateOpenEndedValue(text) } : form;
}
