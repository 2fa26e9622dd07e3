export type DeviceHealth = null;

export const platformHealth: DeviceHealth = null;
