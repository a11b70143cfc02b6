import type { Licenses } from '@/types/licenses';

/** The license texts are large, so they load on first use. */
export function loadLicenses(): Licenses {
  return require('@/assets/data/licenses.json') as Licenses;
}
