export const IDENTIFIER_DETECTORS = [] as const;
