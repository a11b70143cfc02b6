import type { Scenarios } from './scenario';

export const CORE_SCENARIOS: Scenarios = {
  'clipboard-refused': (services) => {
    services.clipboard = {
      ...services.clipboard,
      readText: () => Promise.reject(new Error('access denied')),
    };
  },
  // A large input is decoded after the next frame, so without frames its progress message stays.
  'paint-stalled': () => {
    window.requestAnimationFrame = () => 0;
  },
  'render-error': (services) => {
    Object.defineProperty(services, 'clipboard', {
      get() {
        throw new Error('sample render error');
      },
    });
  },
};
