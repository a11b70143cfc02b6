export const SECURITY_DETECTORS = [] as const;
