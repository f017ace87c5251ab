import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { DevDevice } from '../device';

/** Sends real requests, and fails like a phone in airplane mode while the device is offline. */
export function createHttpAdapterStandIn(device: DevDevice): AxiosAdapter {
  return config =>
    device.isOnline.get()
      ? axios.getAdapter(axios.defaults.adapter)(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
}
