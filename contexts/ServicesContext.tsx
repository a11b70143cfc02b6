import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import type { Services } from '@/services';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
