import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { AppServices } from '../services/appServices';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
