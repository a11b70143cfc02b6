import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** A CloudFormation, Terraform or policy variable, such as `${AWS::Region}`. */
const VARIABLE = /\$\{[\w:./-]{1,80}\}/.source;
const PARTITION = String.raw`(aws[a-z-]{0,12}|\*|${VARIABLE})`;
const SEGMENT = String.raw`([a-z\d*-]{0,40}|${VARIABLE})`;
const ARN_PATTERN = new RegExp(
  String.raw`^arn:${PARTITION}:([a-z\d*-]{1,40}):${SEGMENT}:${SEGMENT}:(\S{1,2048})$`,
);
const ACCOUNT_ID_LENGTH = 12;

type Resource = { type?: string; name: string; objectKey?: string };

/** The resource is `name`, `type/name` or `type:name`, except that a global S3 ARN is `bucket/key`. A colon in braces is no separator. */
function parseResource(resource: string, isBucket: boolean): Resource {
  const [, head, tail] = /^((?:[^:/{]|\{[^}]*\}){1,300})[:/](.+)$/.exec(resource) ?? [];
  if (isBucket) return { type: 'bucket', name: head ?? resource, objectKey: tail };
  return { type: head, name: tail ?? resource };
}

function detectAwsArn(value: InputValue): Detection | null {
  const match = typeof value === 'string' ? ARN_PATTERN.exec(value) : null;
  if (match === null) return null;
  const [, partition, service = '', region, account = '', resource = ''] = match;
  // The engine retries without trailing punctuation, which is rarely a part of the name.
  if (/[.,;]$/.test(resource)) return null;

  const { type, name, objectKey } = parseResource(resource, service === 's3' && account === '');
  const hasWrongLength = /^\d+$/.test(account) && account.length !== ACCOUNT_ID_LENGTH;
  return {
    confidence: Confidence.certain,
    headline: name,
    details: compact([compact([service, type]).join(' '), region || null]),
    fields: compact([
      createField('Service', service),
      createField('Region', region),
      createField('Account', account),
      createField('Resource type', type),
      createField('Resource name', name),
      createField('Object key', objectKey),
      createField('Resource', resource === name ? null : resource),
      createField('Partition', partition),
    ]),
    notices: hasWrongLength
      ? [createError(`The account ID has ${account.length} digits instead of ${ACCOUNT_ID_LENGTH}`)]
      : [],
  };
}

export const awsArnDetector: Detector<'aws-arn'> = {
  kind: 'aws-arn',
  label: 'AWS ARN',
  supersedes: ['url'],
  detect: detectAwsArn,
};
