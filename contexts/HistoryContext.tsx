import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';
import type { Card } from '@/engine';
import type { ActionResult } from '@/types/action';
import type { Inspection } from '@/types/inspection';
import { useRequiredContext } from './useRequiredContext';

/** The operations on history. The object is stable, and a failed save is reported by `SaveFailureNotice`. */
type History = {
  /** Makes `inspection` available to `loadInspection` at once, and stores it if history is on. */
  addInspection(inspection: Inspection, cards: Card[]): void;
  /** Resolves to null if the inspection was deleted, and rejects if it cannot be read. */
  loadInspection(id: string): Promise<Inspection | null>;
  /** Keeps `result` in place of the inspection's earlier result for the same action and target. */
  saveActionResult(result: ActionResult): void;
  loadActionResults(inspectionId: string): Promise<ActionResult[]>;
};

const HistoryContext = createContext<History | null>(null);

function createMemoryHistory(): History {
  const inspections = new Map<string, Inspection>();
  const results = new Map<string, ActionResult>();
  return {
    addInspection: (inspection) => void inspections.set(inspection.id, inspection),
    loadInspection: async (id) => inspections.get(id) ?? null,
    saveActionResult: (result) =>
      void results.set(`${result.inspectionId} ${result.action} ${result.target}`, result),
    loadActionResults: async (id) => [...results.values()].filter((result) => result.inspectionId === id),
  };
}

export function HistoryProvider({ children }: PropsWithChildren): ReactElement {
  const [history] = useState(createMemoryHistory);
  return <HistoryContext value={history}>{children}</HistoryContext>;
}

export function useHistory(): History {
  return useRequiredContext(HistoryContext, 'HistoryProvider');
}
