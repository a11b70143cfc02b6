import type { ReactElement } from 'react';
import { ErrorLine } from '@/components/base/NoticeLine';
import { useSettings } from '@/contexts/SettingsContext';

export function SettingsFailureNotice(): ReactElement | null {
  const { hasReadFailed, hasSaveFailed } = useSettings();
  if (hasSaveFailed) {
    return <ErrorLine message="Could not save your settings. The change lasts only until Legible closes." />;
  }
  if (hasReadFailed) {
    return (
      <ErrorLine message="Could not read your settings, so Legible started with history off. Restart or update it to get them back." />
    );
  }
  return null;
}
