import type { PropsWithChildren, ReactElement } from 'react';

export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  return <>{children}</>;
}
