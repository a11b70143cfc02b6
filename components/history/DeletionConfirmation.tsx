import { type ReactElement, useState } from 'react';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { formatCount } from '@/utils/format';

type DeletionConfirmationProps = {
  title: string;
  /** Zero if the inspections to delete could not be read. */
  inspectionCount: number;
  message: string;
  actionLabel: string;
  /** Deletes and closes the screen. The screen behind it reports a failure. */
  onConfirm: () => Promise<void>;
};

export function DeletionConfirmation({
  title,
  inspectionCount,
  message,
  actionLabel,
  onConfirm,
}: DeletionConfirmationProps): ReactElement {
  const [isDeleting, setIsDeleting] = useState(false);
  const subject = inspectionCount === 0 ? 'all history' : formatCount(inspectionCount, 'inspection');

  function confirmDeletion(): void {
    setIsDeleting(true);
    void onConfirm();
  }

  if (isDeleting) return <MessageScreen title={title} headline="Deleting…" message="This takes a moment." />;
  return (
    <MessageScreen
      title={title}
      headline={`Delete ${subject}?`}
      message={`${message} This cannot be undone.`}
      action={{ label: actionLabel, onPress: confirmDeletion }}
    />
  );
}
