import type { Detection, NestedValue } from '@/engine/detector';
import type { JsonDocument, JsonLeaf } from './jsonDocument';
import { createMember, isSecretName, selectMembers } from './members';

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
const KIND_PATH = /(?:^|\.)kind$/;
const DATA_PATH = /(?:^|\.)data\./;

function mayBeTimestamp({ path, value }: JsonLeaf): boolean {
  if (value.length < 10 || !UNIX_TIME.test(value)) return false;
  const name = path.slice(path.lastIndexOf('.') + 1);
  return !QUANTITY_NAME.test(name) && (RECENT_UNIX_TIME.test(value) || TIME_NAME.test(name));
}

/** Returns the path of each Kubernetes Secret in the document, which is empty for the root. */
function findSecretPaths(leaves: JsonLeaf[]): Set<string> {
  const kindLeaves = leaves.filter(({ path, value }) => value === 'Secret' && KIND_PATH.test(path));
  return new Set(kindLeaves.map(({ path }) => path.replace(KIND_PATH, '')));
}

function isSecretData(path: string, secretPaths: Set<string>): boolean {
  const index = secretPaths.size > 0 ? path.search(DATA_PATH) : -1;
  return index !== -1 && secretPaths.has(path.slice(0, index));
}

/** Names the value in `{"name": "DB_PASSWORD", "value": "…"}` by its sibling, and any other leaf by its path. */
function getOrigin({ path }: JsonLeaf, previousLeaf: JsonLeaf | undefined): string {
  if (!path.endsWith('alue') || !previousLeaf) return path;
  const parentPath = path.slice(0, -'value'.length);
  const isNamed =
    previousLeaf.path.startsWith(parentPath) && NAME_KEY.test(previousLeaf.path.slice(parentPath.length));
  return isNamed ? previousLeaf.value : path;
}

/** Turns the `leaves` of a JSON, YAML or XML document into members, each with its path as the origin. */
export function createJsonMembers({ leaves }: Pick<JsonDocument, 'leaves'>): NestedValue[] {
  const secretPaths = findSecretPaths(leaves);
  const members: NestedValue[] = [];
  leaves.forEach((leaf, index) => {
    const { path, value, isNumber } = leaf;
    if (!isNumber) {
      if (TYPE_NAME.test(value)) return;
      const member = createMember(getOrigin(leaf, leaves[index - 1]), value);
      members.push(isSecretData(path, secretPaths) ? { ...member, expectedKind: 'base64' } : member);
    } else if (mayBeTimestamp(leaf)) {
      members.push({ role: 'member', origin: path, value, expectedKind: 'unix-timestamp' });
    } else if (value.length >= MIN_NUMERIC_SECRET_LENGTH && isSecretName(path)) {
      members.push(createMember(path, value));
    }
  });
  return selectMembers(members);
}

/** The members of a document, and the source spelling of each secret that has escapes or line breaks. */
export function describeLeaves(leaves: JsonLeaf[]): Required<Pick<Detection, 'nestedValues' | 'secrets'>> {
  const nestedValues = createJsonMembers({ leaves });
  const secretValues = new Set(nestedValues.filter(({ isSecret }) => isSecret).map(({ value }) => value));
  const escapedLeaves = leaves.filter(({ value, rawValue }) => rawValue !== value && secretValues.has(value));
  return { nestedValues, secrets: escapedLeaves.map(({ rawValue }) => rawValue) };
}
