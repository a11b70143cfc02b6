import type { NestedValue } from '@/engine/detector';
import type { JsonDocument, JsonLeaf } from './jsonDocument';
import { createMember, selectMembers } from './members';

/** Unix time from 2001 to 2096, in seconds, milliseconds, microseconds or nanoseconds. */
const UNIX_TIME = /^[1-3]\d{9}(?:\d{3}){0,3}(?:\.\d+)?$/;
/** 2014 to 2030, where a number is more probably a time than a quantity, whatever its name. */
const RECENT_UNIX_TIME = /^1[4-8]/;
const TIME_NAME = /time|date|stamp|expir|creat|modif|since|until|(?:^|[_.-])(?:at|ts|exp|nbf|iat)$/i;
const QUANTITY_NAME = /(?:id|size|bytes|count|total|length|amount|number|offset|phone)$/i;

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

/** Turns the `leaves` of a JSON or YAML document into members, each with its path as the origin. */
export function createJsonMembers({ leaves }: Pick<JsonDocument, 'leaves'>): NestedValue[] {
  const secretPaths = findSecretPaths(leaves);
  const members: NestedValue[] = [];
  for (const leaf of leaves) {
    const { path, value, isNumber } = leaf;
    if (isNumber && mayBeTimestamp(leaf)) {
      members.push({ role: 'member', origin: path, value, expectedKind: 'unix-timestamp' });
    } else if (!isNumber) {
      const member = createMember(path, value);
      members.push(isSecretData(path, secretPaths) ? { ...member, expectedKind: 'base64' } : member);
    }
  }
  return selectMembers(members);
}
