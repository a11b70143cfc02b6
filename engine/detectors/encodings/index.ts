export const ENCODING_DETECTORS = [] as const;
