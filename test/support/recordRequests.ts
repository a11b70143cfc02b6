/** Replaces the global ways to send a request, and returns a function that lists the attempts. */
export function recordRequests(services) {
  const spies = [
    jest.spyOn(globalThis, 'fetch').mockImplementation(() => Promise.reject(new Error('airplane mode'))),
    ...Object.keys(services.networkActions)
      .filter((name) => typeof services.networkActions[name] === 'function')
      .map((name) => jest.spyOn(services.networkActions, name)),
  ];
  return () => spies.flatMap((spy) => spy.mock.calls);
}
