export type Entitlement = {
  /** ISO 8601. */
  trialStartedAt: string | null;
  purchased: boolean;
  /** When the store last confirmed the purchase, in ISO 8601. */
  lastVerifiedAt: string | null;
};

/** What an entitlement allows at a given time. */
export type Access =
  | { status: 'unreadable' | 'notStarted' | 'purchased' }
  | { status: 'trial'; endsAt: Date; remainingDayCount: number }
  | { status: 'expired'; endsAt: Date };

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'notPurchased';

/** The store's billing for Pro. Each function rejects if the store is unavailable. */
export type Billing = {
  /** From the app config, so that showing it needs no request. */
  listPrice: string;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** Checks for a completed purchase without showing anything to the user. */
  isPurchased(): Promise<boolean>;
};

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
