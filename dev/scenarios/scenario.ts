import type { Services } from '@/services';

/** Sample states by name. Each one seeds storage or replaces members of `services` before the app starts. */
export type Scenarios = Record<string, (services: Services) => void | Promise<void>>;
