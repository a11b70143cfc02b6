export function SourceButtons(): null {
  return null;
}
