export const BINARY_DETECTORS = [] as const;
