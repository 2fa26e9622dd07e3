import { deferred } from '@/components/deferred';

export { DeviceHealthSync } from './device-health-sync';

export const DeviceHealthCard = deferred(
  async () => (await import('./device-health-card')).DeviceHealthCard,
);
