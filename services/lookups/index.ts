export type LookupServices = object;

export const deviceLookupServices: LookupServices = {};
