import type { NestedValue } from '@/engine/detector';
import type { JsonLeaf } from '@/engine/shared/json/jsonDocument';

const KEY_TYPES = new Set(['RSA', 'EC', 'OKP', 'oct']);
/** The members that describe a key or hold its material (RFC 7517, RFC 7518). */
const WEB_KEY_MEMBER = /^(?:kty|kid|use|alg|crv|[xynedpqk]|dp|dq|qi)$/;

/** Replaces the leaves of each JSON Web Key below the root with one member for the whole key. */
export function extractWebKeys(leaves: JsonLeaf[]): { keyMembers: NestedValue[]; otherLeaves: JsonLeaf[] } {
  const typeLeaves = leaves.filter(({ path, value }) => KEY_TYPES.has(value) && path.endsWith('.kty'));
  if (typeLeaves.length === 0) return { keyMembers: [], otherLeaves: leaves };

  const entriesByPath = new Map<string, [name: string, value: string][]>(
    typeLeaves.map(({ path }) => [path.slice(0, -'.kty'.length), []]),
  );
  const otherLeaves: JsonLeaf[] = [];
  for (const leaf of leaves) {
    const [, parentPath = '', name = ''] = /^(.*)\.(\w+)$/.exec(leaf.path) ?? [];
    const entries = entriesByPath.get(parentPath);
    if (entries && WEB_KEY_MEMBER.test(name)) entries.push([name, leaf.value]);
    else otherLeaves.push(leaf);
  }
  const keyMembers = [...entriesByPath].map(([origin, entries]): NestedValue => ({
    role: 'member',
    origin,
    value: JSON.stringify(Object.fromEntries(entries)),
    expectedKind: 'jwk',
  }));
  return { keyMembers, otherLeaves };
}
