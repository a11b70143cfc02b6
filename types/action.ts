import type { Field } from './field';
import type { Notice } from './notice';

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

/** A time is stored as ISO 8601 with `isTime`, so that it is displayed in the current time zone setting. */
export type ReportField = Pick<Field, 'label' | 'value' | 'inspectable' | 'displayText'> & {
  isTime?: boolean;
};

/** What a lookup found. It is the `payload` of an `ActionResult`. */
export type LookupReport = {
  /** The answer in a few words, such as "Wildcard present". */
  headline: string | null;
  /** A quiet line below the headline. */
  detail: string | null;
  notices: Notice[];
  fields: ReportField[];
  durationMilliseconds: number;
};

/** A failed lookup can have a report too, such as the redirects before the failure. */
export type LookupOutcome = { report: LookupReport | null; errorMessage: string | null };

export type LookupRequest = Lookup & { resolverUrl: string };

/** The app's only access to the network. */
export type NetworkActions = {
  /** Never rejects: a failure resolves with an `errorMessage` for the user. */
  runLookup(request: LookupRequest): Promise<LookupOutcome>;
};

export type Connectivity = {
  /** Asks the operating system, and sends nothing. */
  isOffline(): Promise<boolean>;
};
