export function IncomingValueListener(): null {
  return null;
}
