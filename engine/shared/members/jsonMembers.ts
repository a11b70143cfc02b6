import type { Detection, NestedValue } from '@/engine/detector';
import type { JsonLeaf } from '@/engine/shared/json/jsonDocument';
import { compact } from '@/utils/compact';
import { createSecretDataMember, findSecretPaths } from './kubernetesSecrets';
import { createMember, isSecretName, selectMembers } from './members';
import { extractWebKeys } from './webKeys';

/** Unix time from 2001 to 2096, in seconds, milliseconds, microseconds or nanoseconds. */
const UNIX_TIME = /^[1-3]\d{9}(?:\d{3}){0,3}(?:\.\d+)?$/;
/** 2014 to 2030, where a number is more probably a time than a quantity, whatever its name. */
const RECENT_UNIX_TIME = /^1[4-8]/;
const TIME_NAME = /time|date|stamp|expir|creat|modif|since|until|(?:^|[_.-])(?:at|ts|exp|nbf|iat)$/i;
const QUANTITY_NAME = /(?:id|size|bytes|count|total|length|amount|number|offset|phone)$/i;

const MIN_NUMERIC_SECRET_LENGTH = 4;

/** Kubernetes type names, such as `kubernetes.io/tls` and `networking.k8s.io/v1`, look like URLs. */
const TYPE_NAME = /^(?:kubernetes\.io\/[\w-]+|[a-z\d.-]{1,60}\.io\/v\d\w*)$/;
const NAME_KEY = /^(?:name|key)$/i;

function mayBeTimestamp({ path, value }: JsonLeaf): boolean {
  if (value.length < 10 || !UNIX_TIME.test(value)) return false;
  const name = path.slice(path.lastIndexOf('.') + 1);
  return !QUANTITY_NAME.test(name) && (RECENT_UNIX_TIME.test(value) || TIME_NAME.test(name));
}

/**
 * Whether `previousPath` holds the name of the value at `path`: `{"name": "…", "value": "…"}` in JSON, or
 * `<key>…</key><string>…</string>` in a property list.
 */
function isNamePath(previousPath: string, path: string): boolean {
  if (path.endsWith('dict.string')) return previousPath.endsWith('dict.key');
  if (!path.endsWith('value') && !path.endsWith('Value')) return false;
  const parentPath = path.slice(0, -'value'.length);
  return previousPath.startsWith(parentPath) && NAME_KEY.test(previousPath.slice(parentPath.length));
}

function createLeafMember(leaf: JsonLeaf, previousLeaf: JsonLeaf | undefined): NestedValue | null {
  const { path, value } = leaf;
  if (leaf.isNumber) {
    if (mayBeTimestamp(leaf)) return { role: 'member', origin: path, value, expectedKind: 'unix-timestamp' };
    return value.length >= MIN_NUMERIC_SECRET_LENGTH && isSecretName(path) ? createMember(path, value) : null;
  }
  if (TYPE_NAME.test(value)) return null;
  return createMember(previousLeaf && isNamePath(previousLeaf.path, path) ? previousLeaf.value : path, value);
}

/** Turns the `leaves` of a JSON, YAML or XML document into members, each with its path as the origin. */
export function createJsonMembers(leaves: JsonLeaf[]): NestedValue[] {
  const secretPaths = findSecretPaths(leaves);
  const { keyMembers, otherLeaves } = extractWebKeys(leaves);
  const leafMembers = otherLeaves.map(
    (leaf, index) =>
      createSecretDataMember(leaf, secretPaths) ?? createLeafMember(leaf, otherLeaves[index - 1]),
  );
  return selectMembers(keyMembers.concat(compact(leafMembers)));
}

/** The members of a document, and the source spelling of each secret that has escapes or line breaks. */
export function describeLeaves(leaves: JsonLeaf[]): Required<Pick<Detection, 'nestedValues' | 'secrets'>> {
  const nestedValues = createJsonMembers(leaves);
  const secretValues = new Set(nestedValues.filter(({ isSecret }) => isSecret).map(({ value }) => value));
  const escapedLeaves = leaves.filter(({ value, rawValue }) => rawValue !== value && secretValues.has(value));
  return { nestedValues, secrets: escapedLeaves.map(({ rawValue }) => rawValue) };
}
