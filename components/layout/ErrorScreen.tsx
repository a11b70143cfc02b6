import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { goHome } from '@/hooks/navigation';
import { MessageScreen } from './MessageScreen';

/** Replaces a screen or layout that threw while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function restartAtHome(): void {
    goHome();
    void retry();
  }

  return (
    <MessageScreen
      title="Legible"
      headline="Something went wrong"
      message="This screen could not be shown. Your history is safe, and no report was sent anywhere."
      action={{ label: 'Go to Home', onPress: restartAtHome }}
    />
  );
}
