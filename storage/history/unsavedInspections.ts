import type { ActionResult } from '@/types/action';
import type { Inspection } from '@/types/inspection';
import { mergeResult } from './resultRecords';

export const MAX_UNSAVED_COUNT = 20;

type UnsavedRecord = { inspection: Inspection; results: ActionResult[] };

/** The latest inspections that exist only in memory: history is off, or their write is pending or failed. */
export class UnsavedInspections {
  /** Newest first. */
  private records: UnsavedRecord[] = [];

  listInspections(): Inspection[] {
    return this.records.map(({ inspection }) => inspection);
  }

  findRecord(id: string): UnsavedRecord | undefined {
    return this.records.find(({ inspection }) => inspection.id === id);
  }

  addInspection(inspection: Inspection): void {
    this.records = [{ inspection, results: [] }, ...this.records].slice(0, MAX_UNSAVED_COUNT);
  }

  addResult(result: ActionResult): void {
    const record = this.findRecord(result.inspectionId);
    if (record) record.results = mergeResult(record.results, result);
  }

  removeInspections(ids: ReadonlySet<string>): void {
    this.records = this.records.filter(({ inspection }) => !ids.has(inspection.id));
  }
}
