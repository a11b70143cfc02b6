import * as v from 'valibot';
import { INSPECTION_SOURCES } from '@/types/inspection';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

export const TIMESTAMP_SCHEMA = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const HISTORY_ENTRY_SCHEMA = v.object({
  id: v.string(),
  parentId: v.nullable(v.string()),
  source: v.picklist(INSPECTION_SOURCES),
  createdAt: TIMESTAMP_SCHEMA,
  detectedKinds: v.array(v.string()),
  /** The kinds of the first card and its decoded layers, outermost first. */
  layerKinds: v.array(v.string()),
  /** What lists show in place of `inputPrefix` when the input holds a secret. */
  maskedPreview: v.nullable(v.string()),
  /** The start of the input, for lists and search. */
  inputPrefix: v.string(),
  /** In UTF-16 code units. */
  inputLength: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_INPUT_BYTES)),
  inputBytes: v.number(),
  resultBytes: v.number(),
  /** Increases with every inspection even if the clock goes back, so a child always follows its parent. */
  sortKey: v.number(),
});

/** One record of the index: everything about an inspection except its full input and its results. */
export type HistoryEntry = v.InferOutput<typeof HISTORY_ENTRY_SCHEMA>;

export type EntryDescription = Pick<HistoryEntry, 'layerKinds' | 'maskedPreview'>;
