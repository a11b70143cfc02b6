import type { Lookup } from '@/types/action';

export function LookupSection(_props: { inspectionId: string; lookups: Lookup[] }): null {
  return null;
}
