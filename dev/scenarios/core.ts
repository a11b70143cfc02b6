import { TEXT_SIZES } from '@/utils/theme';
import type { Scenarios } from './scenario';

export const CORE_SCENARIOS: Scenarios = {
  // A browser has no system font scale, so this applies each size's largest scale to the tokens.
  'large-text': () => {
    for (const size of Object.values(TEXT_SIZES)) {
      size.fontSize *= size.maxScale;
      size.lineHeight *= size.maxScale;
    }
  },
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
    Object.defineProperty(services, 'nfc', {
      get() {
        throw new Error('sample render error');
      },
    });
  },
};
