import type { DeviceHealth } from './device-health';

/** A browser has no health store. */
export const platformHealth: DeviceHealth | null = null;
