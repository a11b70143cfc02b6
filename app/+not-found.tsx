import type { ReactElement } from 'react';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { goHome } from '@/hooks/navigation';

export default function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      title="Legible"
      headline="There is no such screen"
      message="The link that brought you here does not lead anywhere in Legible."
      action={{ label: 'Go to Home', onPress: goHome }}
    />
  );
}
