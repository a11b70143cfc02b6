/** The state of Pro in a few words, for the Settings row. */
export function useEntitlementLabel(): string {
  return 'Trial not started';
}
