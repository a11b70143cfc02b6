import type { NestedValue } from '@/engine/detector';
import type { JsonLeaf } from '@/engine/shared/json/jsonDocument';
import { isPlaceholder } from './members';

const KIND_PATH = /(?:^|\.)kind$/;
const DATA_PATH = /(?:^|\.)(data|stringData)\./;
/** The keys of a Kubernetes Secret that hold nothing confidential. */
const PUBLIC_DATA_KEY = /(?:\.crt|user(?:name)?|host|\bport|namespace)$/i;

/** Returns the path of each Kubernetes Secret in the document, which is empty for the root. */
export function findSecretPaths(leaves: JsonLeaf[]): Set<string> {
  const kindLeaves = leaves.filter(({ path, value }) => value === 'Secret' && KIND_PATH.test(path));
  return new Set(kindLeaves.map(({ path }) => path.replace(KIND_PATH, '')));
}

/** Returns the member for `leaf` if it is the data of a Kubernetes Secret at one of `secretPaths`. */
export function createSecretDataMember(
  { path, value }: JsonLeaf,
  secretPaths: Set<string>,
): NestedValue | null {
  const match = secretPaths.size > 0 ? DATA_PATH.exec(path) : null;
  if (!match || !secretPaths.has(path.slice(0, match.index))) return null;
  return {
    role: 'member',
    origin: path,
    value,
    isSecret: !PUBLIC_DATA_KEY.test(path) && !isPlaceholder(value),
    expectedKind: match[1] === 'data' ? 'base64' : undefined,
  };
}
