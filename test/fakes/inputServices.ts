export function createFakeInputServices() {
  return {};
}
