export type ActionType = 'dns' | 'reverseDns' | 'rdap' | 'httpFetch' | 'wildcardCheck';

/**
 * A network action that a card offers. `target` is an ASCII host name for `dns`, the base domain for
 * `wildcardCheck`, an IP address for `reverseDns`, a registrable domain or an IP address for `rdap`, and an
 * absolute http or https URL for `httpFetch`.
 */
export type Lookup = { action: ActionType; target: string };

export type ActionResult = Lookup & {
  id: string;
  inspectionId: string;
  status: 'pending' | 'ok' | 'error';
  payload: object | null;
  errorMessage: string | null;
  /** ISO 8601. */
  completedAt: string | null;
};
