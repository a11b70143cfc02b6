import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/EmptyState';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import type { DecodedInspection } from '@/hooks/inspect/inspectionQuery';
import { useInspection } from '@/hooks/inspect/useInspection';
import { goHome } from '@/hooks/navigation';

type InspectionLoaderProps = {
  id: string;
  /** Returns undefined if the inspection lacks the card or field that the route names. */
  children: (decodedInspection: DecodedInspection) => ReactElement | undefined;
};

const MESSAGES = {
  deleted: {
    headline: 'This inspection is gone',
    message: 'It was deleted from history, or history was off when it was made.',
  },
  unreadable: {
    headline: 'This inspection could not be read',
    message:
      'Its saved copy is damaged, or the storage is unavailable. The rest of your history is not affected.',
  },
};

/** Shows progress or the reason for a failure until an inspection's cards are ready. */
export function InspectionLoader({ id, children }: InspectionLoaderProps): ReactElement {
  const state = useInspection(id);
  if (state.status === 'decoding') {
    return (
      <ScreenLayout title="Inspect">
        <EmptyState message="Decoding…" />
      </ScreenLayout>
    );
  }
  const screen = state.status === 'ready' ? children(state) : undefined;
  const texts = state.status === 'unreadable' ? MESSAGES.unreadable : MESSAGES.deleted;
  return (
    screen ?? <MessageScreen title="Inspect" {...texts} action={{ label: 'Go to Home', onPress: goHome }} />
  );
}
