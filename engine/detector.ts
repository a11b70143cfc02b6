import type { Lookup } from '@/types/action';
import type { Field } from '@/types/field';
import type { Notice } from '@/types/notice';
import type { TimeZone } from '@/types/settings';
import type { Card, Preview } from './card';
import type { ConfidenceLevel } from './confidence';
import type { Kind } from './registry';
import type { WorkBudget } from './workBudget';

/** Normalised, non-empty text, or bytes that are not readable text. */
export type InputValue = string | Uint8Array;

export type InspectOptions = {
  now: Date;
  timeZone: TimeZone;
  /** Called when a detector throws. The inspection continues and its first card gets a warning. */
  onDetectorError?: (kind: Kind, error: unknown) => void;
};

export type DetectOptions = Pick<InspectOptions, 'now' | 'timeZone'> & {
  /** The most bytes that a detector may produce by decompression. */
  maxOutputBytes: number;
  /** For work whose cost the length of the value does not predict, such as parsing YAML. */
  workBudget: WorkBudget;
};

export type NestedValue = {
  /**
   * - `decoded`: the whole output of this layer. If it is recognised, this card gains its confidence.
   * - `member`: one of several values inside a container. Shown only if it is at least `likely`.
   * - `companion`: a part with its own top-level card, such as a URL's host. Below the top level it is shown
   *   only if it has a warning.
   */
  role: 'decoded' | 'member' | 'companion';
  value: InputValue;
  /** Where the value came from, such as a parameter name or a JSON path. */
  origin?: string;
  /** The kind that the format prescribes. Its detector is tried first and needs no further evidence. */
  expectedKind?: Kind;
  /** The value, and what it decodes to, is a secret. */
  isSecret?: boolean;
};

export type Detection = {
  confidence: ConfidenceLevel;
  /** The conclusion that the user needs first: "Expired 3 days ago", "Invalid checksum". */
  verdict?: Notice;
  /** The most useful short reading: "HS256", "🇺🇸 United States". The engine masks and truncates it. */
  headline: string;
  /** Short phrases that follow the headline in the summary. */
  details?: string[];
  fields: Field[];
  notices?: Notice[];
  preview?: Preview;
  lookups?: Lookup[];
  nestedValues?: NestedValue[];
  /** Secret strings besides the `isSecret` fields, such as the percent-encoded form of a password. */
  secrets?: string[];
  /** Replaces `headline` when the card has children. */
  describeChildren?: (children: Card[]) => string;
};

export type Detector<DetectorKind extends string = Kind> = {
  kind: DetectorKind;
  label: string;
  /** More general kinds whose cards this one makes redundant, as `jwk` does for `json`. */
  supersedes?: readonly string[];
  detect(value: InputValue, options: DetectOptions): Detection | null;
};
