import { createContext, use } from 'react';

import type { AppServices } from '@/services/app-services';
import type { Sessions } from '@/services/session';

export type Services = AppServices & { sessions: Sessions };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the app root above it');
  return services;
}
