export const INSPECTION_SOURCES = [
  'paste',
  'share',
  'type',
  'camera',
  'nfc',
  'file',
  'photo',
  'child',
] as const;

export type InspectionSource = (typeof INSPECTION_SOURCES)[number];

export type Inspection = {
  id: string;
  /** The value exactly as it arrived. */
  input: string;
  source: InspectionSource;
  parentId: string | null;
  /** ISO 8601. */
  createdAt: string;
  detectedKinds: string[];
};
