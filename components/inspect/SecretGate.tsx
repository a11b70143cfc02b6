import { type ReactElement, useState } from 'react';
import { MessageScreen } from '@/components/layout/MessageScreen';

type SecretGateProps = { isSecret: boolean; children: ReactElement };

/** Withholds a whole screen until the user reveals it, since anything decoded from a secret is secret too. */
export function SecretGate({ isSecret, children }: SecretGateProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!isSecret || isRevealed) return children;
  return (
    <MessageScreen
      title="Inspect"
      headline="This value holds a secret"
      message="It comes from a password, key or token in another inspection. Reveal it to see the value and what is inside."
      action={{ label: 'Reveal', onPress: () => setIsRevealed(true) }}
    />
  );
}
