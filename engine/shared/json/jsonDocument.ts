import type { JsonError } from './jsonError';

export type JsonType = 'object' | 'array' | 'string' | 'number' | 'boolean' | 'null';

export type JsonLeaf = {
  /** Such as `items[0].id`. */
  path: string;
  /** A string with its escapes resolved, or the exact digits of a number. */
  value: string;
  /** `value` as the source spells it, without quotes. */
  rawValue: string;
  isNumber: boolean;
};

/** A member of the root object. `text` is its exact source. `value` is the same, but unquoted for a string. */
export type JsonMember = { key: string; type: JsonType; text: string; value: string };

/** If `error` is set, the other properties describe the part before the fault. */
export type JsonDocument = {
  /** The type of the first root value, or null if there is none. */
  type: JsonType | null;
  /** The count of keys or items in the last root value. */
  size: number;
  /** More than 1 only for JSON Lines. */
  rootCount: number;
  /** Every token unchanged and in order, indented by two spaces. */
  prettyText: string;
  /** In source order, with duplicate keys. Empty for JSON Lines. */
  members: JsonMember[];
  leaves: JsonLeaf[];
  error: JsonError | null;
};
