export const STRUCTURED_DETECTORS = [] as const;
