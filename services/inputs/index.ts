export type InputServices = object;

export const deviceInputServices: InputServices = {};
