// react-native-maps has no web side.
export const hasDeviceMap = (): boolean => false;

export const DeviceMap = (): null => null;
