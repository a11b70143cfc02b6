import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ProgressMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <EmptyState message={message} />;
}
