/** The Bluetooth LE serial adapters, by the service and the characteristic that carry the indicator's bytes. */
export const ADAPTERS = [
  // Nordic UART
  {
    service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristic: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // HM-10 and its clones
  {
    service: '0000ffe0-0000-1000-8000-00805f9b34fb',
    characteristic: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  // Microchip transparent UART
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristic: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
];
