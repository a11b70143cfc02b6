import type { Settings } from '@/types/settings';
import type { HistoryEntry } from './entry';

export type RetentionPolicy = Pick<Settings, 'historyEnabled' | 'historyLimit'>;

/** The most that inputs and lookup results take together. */
export const HISTORY_BUDGET_MEGABYTES = 50;

const HISTORY_BUDGET_BYTES = HISTORY_BUDGET_MEGABYTES * 1024 * 1024;

type TreeNode = Pick<HistoryEntry, 'id' | 'parentId'>;

/** Returns `rootIds` and the ids of their descendants. `nodes` are newest first, so children precede parents. */
export function findSubtreeIds(nodes: readonly TreeNode[], rootIds: Iterable<string>): Set<string> {
  const ids = new Set(rootIds);
  for (const { id, parentId } of [...nodes].reverse()) {
    if (parentId !== null && ids.has(parentId)) ids.add(id);
  }
  return ids;
}

function findAncestorIds(nodes: readonly TreeNode[], leafIds: string[]): Set<string> {
  const ids = new Set(leafIds);
  for (const { id, parentId } of nodes) {
    if (parentId !== null && ids.has(id)) ids.add(parentId);
  }
  return ids;
}

/**
 * Returns the ids to delete so that `entries` fit `historyLimit` and the byte budget: the oldest, each with
 * its descendants. The newest entry, `activeId` and their ancestors are never evicted.
 */
export function findEvictedIds(
  entries: readonly HistoryEntry[],
  historyLimit: number,
  activeId?: string,
): Set<string> {
  const protectedIds = findAncestorIds(
    entries,
    entries.filter(({ id }, index) => index === 0 || id === activeId).map(({ id }) => id),
  );
  const evictedIds = new Set<string>();
  let byteCount = entries.reduce((sum, entry) => sum + entry.inputBytes + entry.resultBytes, 0);

  const childrenByParentId = new Map<string | null, HistoryEntry[]>();
  for (const entry of entries) {
    const siblings = childrenByParentId.get(entry.parentId);
    if (siblings) siblings.push(entry);
    else childrenByParentId.set(entry.parentId, [entry]);
  }

  function evictSubtree(entry: HistoryEntry): void {
    if (evictedIds.has(entry.id)) return;
    evictedIds.add(entry.id);
    byteCount -= entry.inputBytes + entry.resultBytes;
    childrenByParentId.get(entry.id)?.forEach(evictSubtree);
  }

  for (const entry of [...entries].reverse()) {
    if (entries.length - evictedIds.size <= historyLimit && byteCount <= HISTORY_BUDGET_BYTES) break;
    if (!protectedIds.has(entry.id)) evictSubtree(entry);
  }
  return evictedIds;
}
