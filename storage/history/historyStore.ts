import type { KeyValueStore } from '@/storage/keyValueStore';
import { createTaskQueue } from '@/storage/taskQueue';
import type { ActionResult } from '@/types/action';
import type { Inspection } from '@/types/inspection';
import type { EntryDescription, HistoryEntry } from './entry';
import {
  readInspection,
  removeAllRecords,
  removeInspections,
  removeKeys,
  writeInspection,
} from './inspectionRecords';
import { loadIndex } from './loadIndex';
import { readResults, writeResult } from './resultRecords';
import { findEvictedIds, findSubtreeIds, type RetentionPolicy } from './retention';
import { UnsavedInspections } from './unsavedInspections';

type WriteFailure = 'save' | 'delete';

export type HistoryState = {
  status: 'loading' | 'ready' | 'incomplete' | 'unreadable' | 'newerFormat';
  /** What storage holds, newest first. */
  entries: readonly HistoryEntry[];
  /** The last write that failed, until the user dismisses it. */
  failure: WriteFailure | null;
};

/**
 * The history and its rules. Storage operations run one at a time in call order, so none can lose or restore
 * the work of another. A write never rejects: it resolves to false and sets `failure`.
 */
export class HistoryStore {
  private state: HistoryState = { status: 'loading', entries: [], failure: null };
  private readonly listeners = new Set<() => void>();
  private readonly unsaved = new UnsavedInspections();
  private readonly enqueueTask = createTaskQueue();

  /** `onDelete` receives the ids of deleted inspections, so that the caller can drop its own copies. */
  constructor(
    private readonly storage: KeyValueStore,
    private policy: RetentionPolicy,
    private readonly onDelete: (ids: ReadonlySet<string>) => void = () => {},
  ) {}

  readonly getState = (): HistoryState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly loadEntries = (): Promise<void> => this.enqueueTask(() => this.reloadIndex());

  readonly dismissFailure = (): void => this.setState({ failure: null });

  /** Makes `inspection` available to `loadInspection` at once, and stores it if history is on. */
  async addInspection(inspection: Inspection, description: EntryDescription): Promise<boolean> {
    this.unsaved.addInspection(inspection);
    if (!this.policy.historyEnabled) return true;
    return this.enqueueWrite('save', async () => {
      const entries = await this.requireEntries();
      const entry = await writeInspection(this.storage, inspection, description, entries);
      this.unsaved.removeInspections(new Set([entry.id]));
      this.setState({ entries: [entry, ...entries] });
      await this.evictEntries();
    });
  }

  /** Resolves to null if the inspection was deleted, and rejects if it cannot be read. */
  async loadInspection(id: string): Promise<Inspection | null> {
    const record = this.unsaved.findRecord(id);
    if (record) return record.inspection;
    return this.enqueueTask(async () => {
      const entry = await this.findEntry(id);
      return entry ? readInspection(this.storage, entry) : null;
    });
  }

  /** Ignores a pending result, which could never complete after a restart, and one for a deleted inspection. */
  async saveActionResult(result: ActionResult): Promise<boolean> {
    if (result.status === 'pending') return true;
    this.unsaved.addResult(result);
    if (!this.policy.historyEnabled) return true;
    return this.enqueueWrite('save', async () => {
      const entry = await this.findEntry(result.inspectionId);
      if (!entry) return;
      const updatedEntry = await writeResult(this.storage, entry, result);
      this.setState({ entries: this.state.entries.map((other) => (other === entry ? updatedEntry : other)) });
      await this.evictEntries(entry.id);
    });
  }

  async loadActionResults(inspectionId: string): Promise<ActionResult[]> {
    const record = this.unsaved.findRecord(inspectionId);
    return record?.results ?? this.enqueueTask(() => readResults(this.storage, inspectionId));
  }

  deleteInspection(id: string): Promise<boolean> {
    return this.enqueueWrite('delete', async () =>
      this.removeEntries(findSubtreeIds(await this.requireEntries(), [id])),
    );
  }

  clearHistory(): Promise<boolean> {
    this.releaseInspections(this.unsaved.listInspections().map(({ id }) => id));
    return this.enqueueWrite('delete', async () => {
      const { entries } = this.state;
      this.releaseInspections(entries.map(({ id }) => id));
      await removeAllRecords(this.storage, entries);
      this.setState({ entries: [], failure: null });
      await this.reloadIndex();
    });
  }

  /** Changes the policy and deletes what it excludes. If the deletion fails, the previous policy stays. */
  async applyPolicy(policy: RetentionPolicy): Promise<boolean> {
    const previousPolicy = this.policy;
    this.policy = policy;
    let isApplied = true;
    if (previousPolicy.historyEnabled && !policy.historyEnabled) isApplied = await this.clearHistory();
    else if (policy.historyLimit < previousPolicy.historyLimit) {
      isApplied = await this.enqueueWrite('delete', () => this.evictEntries());
    }
    if (!isApplied) this.policy = previousPolicy;
    return isApplied;
  }

  private setState(changes: Partial<HistoryState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private enqueueWrite(failure: WriteFailure, write: () => Promise<void>): Promise<boolean> {
    return this.enqueueTask(async () => {
      try {
        await write();
        return true;
      } catch {
        // The write may be partly done, so the index is read again and its orphans are removed.
        await this.reloadIndex();
        this.setState({ failure });
        return false;
      }
    });
  }

  private async reloadIndex(): Promise<void> {
    const index = await loadIndex(this.storage).catch(() => null);
    if (index === null) return this.setState({ status: 'unreadable' });
    this.setState({ status: index.status, entries: index.entries });
    await removeKeys(this.storage, index.orphanKeys).catch(() => this.setState({ failure: 'delete' }));
  }

  /** Returns the index, and rejects if storage must not be changed because its contents are unknown. */
  private async requireEntries(): Promise<readonly HistoryEntry[]> {
    if (this.state.status === 'loading' || this.state.status === 'unreadable') await this.reloadIndex();
    const { status, entries } = this.state;
    if (status === 'ready' || status === 'incomplete') return entries;
    throw new Error(`history has status "${status}"; expected "ready" or "incomplete"`);
  }

  private async findEntry(id: string): Promise<HistoryEntry | undefined> {
    return (await this.requireEntries()).find((entry) => entry.id === id);
  }

  private evictEntries(activeId?: string): Promise<void> {
    return this.removeEntries(findEvictedIds(this.state.entries, this.policy.historyLimit, activeId));
  }

  private async removeEntries(ids: ReadonlySet<string>): Promise<void> {
    if (ids.size === 0) return;
    const { entries } = this.state;
    this.releaseInspections(ids);
    await removeInspections(
      this.storage,
      entries.filter(({ id }) => ids.has(id)),
    );
    this.setState({ entries: entries.filter(({ id }) => !ids.has(id)) });
  }

  /** Drops `ids` and their unsaved descendants from memory. */
  private releaseInspections(ids: Iterable<string>): void {
    const releasedIds = findSubtreeIds(this.unsaved.listInspections(), ids);
    this.unsaved.removeInspections(releasedIds);
    this.onDelete(releasedIds);
  }
}
