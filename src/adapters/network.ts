export interface NetworkAdapter {
  /** Reports whether the device has a network, which does not imply that the server answers. */
  addConnectionListener: (listener: (isConnected: boolean) => void) => void;
}
