export const NETWORK_DETECTORS = [] as const;
