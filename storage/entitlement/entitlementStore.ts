import * as v from 'valibot';
import { parseRecord } from '@/storage/parseRecord';
import type { Access, Entitlement, SecureStorage } from '@/types/entitlement';
import { getAccess } from './access';

export const ENTITLEMENT_KEY = 'entitlement';

/** Holds the start time of a purchase until the store settles it. */
export const UNSETTLED_PURCHASE_KEY = 'unsettledPurchase';

export type EntitlementState = { access: Access; unsettledPurchaseStartedAt: string | null };

export type EntitlementStore = {
  getState(): EntitlementState;
  subscribe(listener: () => void): () => void;
  /** Reads the record if no read has succeeded yet, and evaluates it at the current time. */
  refreshAccess(): Promise<Access>;
  /** Does nothing unless the access is `notStarted`. */
  startTrial(): Promise<void>;
  recordPurchase(): Promise<void>;
  setUnsettledPurchase(startedAt: string | null): Promise<void>;
};

const TIME_SCHEMA = v.nullable(v.pipe(v.string(), v.isoTimestamp()));

const ENTITLEMENT_SCHEMA = v.object({
  trialStartedAt: TIME_SCHEMA,
  purchased: v.boolean(),
  lastVerifiedAt: TIME_SCHEMA,
});

const INITIAL_ENTITLEMENT: Entitlement = { trialStartedAt: null, purchased: false, lastVerifiedAt: null };

/** Returns null if the record is corrupt or the read fails, as it does on a locked iPhone. */
function readEntitlement(storage: SecureStorage): Promise<Entitlement | null> {
  return storage.getItem(ENTITLEMENT_KEY).then(
    (text) => (text === null ? INITIAL_ENTITLEMENT : parseRecord(ENTITLEMENT_SCHEMA, text)),
    () => null,
  );
}

/** The entitlement in memory and in `storage`. A change whose write fails holds until the app closes. */
export function createEntitlementStore(storage: SecureStorage): EntitlementStore {
  const listeners = new Set<() => void>();
  let entitlement: Entitlement | null = null;
  let state: EntitlementState = { access: { status: 'unreadable' }, unsettledPurchaseStartedAt: null };

  function publishState(unsettledPurchaseStartedAt = state.unsettledPurchaseStartedAt): void {
    state = { access: getAccess(entitlement, new Date()), unsettledPurchaseStartedAt };
    listeners.forEach((listener) => listener());
  }

  async function refreshAccess(): Promise<Access> {
    if (entitlement === null) {
      const startedAt = await storage.getItem(UNSETTLED_PURCHASE_KEY).catch(() => null);
      const storedEntitlement = await readEntitlement(storage);
      // A change made during the reads is newer than what they returned.
      entitlement ??= storedEntitlement;
      publishState(state.unsettledPurchaseStartedAt ?? startedAt);
    } else {
      publishState();
    }
    return state.access;
  }

  /** Resolves to whether the write succeeded. */
  function saveEntitlement(changes: Partial<Entitlement>): Promise<boolean> {
    entitlement = { ...INITIAL_ENTITLEMENT, ...entitlement, ...changes };
    publishState();
    return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)).then(
      () => true,
      () => false,
    );
  }

  async function startTrial(): Promise<void> {
    if (state.access.status === 'notStarted')
      await saveEntitlement({ trialStartedAt: new Date().toISOString() });
  }

  async function setUnsettledPurchase(startedAt: string | null): Promise<void> {
    publishState(startedAt);
    const pendingWrite =
      startedAt === null
        ? storage.removeItem(UNSETTLED_PURCHASE_KEY)
        : storage.setItem(UNSETTLED_PURCHASE_KEY, startedAt);
    // A failed write must not block a purchase, and Restore settles one without this record.
    await pendingWrite.catch(() => undefined);
  }

  async function recordPurchase(): Promise<void> {
    const isSaved = await saveEntitlement({ purchased: true, lastVerifiedAt: new Date().toISOString() });
    // An unsaved purchase stays unsettled, so that the next launch gets it from the store again.
    if (isSaved) await setUnsettledPurchase(null);
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,
    refreshAccess,
    startTrial,
    recordPurchase,
    setUnsettledPurchase,
  };
}
