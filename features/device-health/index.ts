export const DeviceHealthSync = () => null;
export const DeviceHealthCard = () => null;
