import { decodeBase64 } from '@/engine/shared/base64';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { decodeReadableText } from '@/engine/shared/readableText';
import { addSeconds, parseUtcTime, type SignedParameters, type UrlSignature } from './urlSignature';

const V4_PREFIXES = ['x-amz-', 'x-goog-'];

/** The parameter that names the key identifies the provider of a URL with `Expires` and `Signature`. */
const PROVIDERS_BY_KEY_PARAMETER = [
  ['awsaccesskeyid', 'Amazon S3'],
  ['googleaccessid', 'Google Cloud Storage'],
  ['key-pair-id', 'Amazon CloudFront'],
  ['keyname', 'Google Cloud CDN'],
] as const;

function getV4Provider(prefix: string, service: string | undefined): string {
  if (prefix === 'x-goog-') return 'Google Cloud Storage';
  return service === undefined || service === 's3' ? 'Amazon S3' : `AWS ${service}`;
}

/** Reads AWS Signature Version 4, or the same scheme under Google's prefix. */
export function readV4Signature(parameters: SignedParameters): UrlSignature | null {
  const prefix = V4_PREFIXES.find(
    (name) => parameters.has(`${name}credential`) || parameters.has(`${name}signature`),
  );
  if (prefix === undefined) return null;
  const [keyId, , region, service] = parameters.get(`${prefix}credential`)?.split('/') ?? [];
  const issuedAt = parseUtcTime(parameters.get(`${prefix}date`));
  return {
    provider: getV4Provider(prefix, service),
    period: { issuedAt, expiresAt: issuedAt && addSeconds(parameters.get(`${prefix}expires`), issuedAt) },
    signatureName: `${prefix}signature`,
    keyId,
    fields: [
      createField('Region', region),
      parameters.has('x-amz-security-token')
        ? createField('Credentials', 'Temporary, so the link also stops working when they expire')
        : null,
    ],
  };
}

/** CloudFront writes `-`, `_` and `~` for the Base64 characters `+`, `=` and `/`. */
function decodePolicy(encodedPolicy: string): string {
  const bytes = decodeBase64(encodedPolicy.replaceAll('-', '+').replaceAll('_', '=').replaceAll('~', '/'));
  return (bytes && decodeReadableText(bytes)?.text) ?? '';
}

function readPolicyTime(policy: string, conditionName: 'DateLessThan' | 'DateGreaterThan'): Date | null {
  return addSeconds(
    new RegExp(`"${conditionName}"\\s*:\\s*\\{\\s*"AWS:EpochTime"\\s*:\\s*(\\d+)`).exec(policy)?.[1],
  );
}

/** Reads the schemes with an absolute expiry: S3 and Cloud Storage version 2, CloudFront and Cloud CDN. */
export function readExpiresSignature(parameters: SignedParameters): UrlSignature | null {
  const [keyName, provider] = PROVIDERS_BY_KEY_PARAMETER.find(([name]) => parameters.has(name)) ?? [];
  if (!keyName || !provider || !(parameters.has('expires') || parameters.has('policy'))) return null;
  const policy = decodePolicy(parameters.get('policy') ?? '');
  return {
    provider,
    period: {
      notBefore: readPolicyTime(policy, 'DateGreaterThan'),
      expiresAt: readPolicyTime(policy, 'DateLessThan') ?? addSeconds(parameters.get('expires')),
    },
    signatureName: 'signature',
    keyId: parameters.get(keyName),
    fields: [createInspectableField('Decoded policy', policy, { format: 'json' })],
  };
}
