const DeviceAdd = (): null => null;

export default DeviceAdd;
