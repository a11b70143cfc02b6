import type { Detector } from '@/engine/detector';

export const hiddenUnicodeDetector: Detector<'hidden-unicode'> = {
  kind: 'hidden-unicode',
  label: 'Hidden characters',
  detect: () => null,
};
