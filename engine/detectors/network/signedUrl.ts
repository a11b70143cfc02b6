import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { isSecretEntry } from '@/engine/shared/members/members';
import { describeNamedValues } from '@/engine/shared/members/namedValues';
import { parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { createError } from '@/engine/shared/notices';
import { createTimeField } from '@/engine/shared/time/timeField';
import { describeValidity } from '@/engine/shared/time/validity';
import { compact } from '@/utils/compact';
import { readAzureSignature } from './azureSignature';
import { createLinkLookups, type Link, parseLink } from './link';
import { listLinkSecrets } from './linkSecrets';
import { rateOpenEndedValue } from './pastedText';
import { readExpiresSignature, readV4Signature } from './storageSignatures';
import { readUrlForm } from './urlForms';
import { createPartFields, listPartValues } from './urlParts';
import { createUrlWarnings } from './urlWarnings';

const MAX_LENGTH = 16_384;
const SIGNATURE_HINT = /[?&;](?:x-amz-|x-goog-|expires=|policy=|s[ev]=)/i;
/** The Azure portal and CLI also give the query alone, as a "SAS token". */
const BARE_AZURE_TOKEN = /^\??s[a-z]{1,4}=\S+$/;

function parseSignedLink(text: string): Link | null {
  const form = readUrlForm(text);
  return form && parseLink(form.absoluteUrl);
}

function detectSignedUrl(value: InputValue, options: DetectOptions): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !SIGNATURE_HINT.test(value)) return null;
  const link = parseSignedLink(value);
  if (!link && !BARE_AZURE_TOKEN.test(value)) return null;
  const parameterList = parseQueryParameters(link?.query ?? value);
  const parameters = new Map(
    parameterList.map((parameter) => [parameter.name.toLowerCase(), parameter.value]),
  );
  const signature =
    readV4Signature(parameters) ?? readExpiresSignature(parameters) ?? readAzureSignature(parameters);
  if (!signature) return null;

  const { provider, period, signatureName, keyId } = signature;
  const parameterParts = describeNamedValues(
    parameterList.map((parameter) => ({
      ...parameter,
      isSecret:
        parameter.name.toLowerCase() === signatureName || isSecretEntry(parameter.name, parameter.value),
    })),
    'parameters',
  );
  return {
    ...describeValidity(period, options.now),
    confidence: rateOpenEndedValue(value),
    headline: provider,
    details: [period.expiresAt ? 'unverified' : 'No expiry in the link'],
    fields: compact([
      createTimeField('Expires', period.expiresAt, options),
      createTimeField('Valid from', period.notBefore, options),
      createTimeField('Signed', period.issuedAt, options),
      createField('Provider', provider),
      ...(link ? createPartFields(link) : []),
      createInspectableField('Signing key', keyId),
      ...signature.fields,
      // The time field above already shows the `Expires` parameter.
      ...parameterParts.fields.filter(({ label }) => label !== 'Expires' || !period.expiresAt),
    ]),
    notices: compact([
      !parameters.get(signatureName) &&
        createError('The signature is missing, so the link may have been cut short'),
      ...(link ? createUrlWarnings(link) : []),
      ...parameterParts.notices,
    ]),
    lookups: link ? createLinkLookups(link) : [],
    nestedValues: link ? listPartValues(link) : [],
    secrets: [...(link ? listLinkSecrets(link) : []), ...parameterParts.secrets],
  };
}

export const signedUrlDetector: Detector<'signed-url'> = {
  kind: 'signed-url',
  label: 'Signed URL',
  supersedes: ['url', 'url-encoding', 'query-string', 'key-value'],
  detect: detectSignedUrl,
};
