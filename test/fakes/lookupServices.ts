export function createFakeLookupServices() {
  return {};
}
