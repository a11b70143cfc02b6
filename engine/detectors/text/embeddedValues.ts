import type { Detector } from '@/engine/detector';

export const embeddedValuesDetector: Detector<'embedded-values'> = {
  kind: 'embedded-values',
  label: 'Embedded values',
  detect: () => null,
};
