export type { DeviceHealth } from './device-health';
export { platformHealth } from './platform-health';
