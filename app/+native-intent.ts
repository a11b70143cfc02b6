import { isInspectLink, isShareExtensionLink } from '@/services/inputs/links';

/** Keeps a link that carries a value away from the router. `IncomingValueListener` opens that value. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isInspectLink(path) && !isShareExtensionLink(path)) return path;
  return initial ? '/' : null;
}
