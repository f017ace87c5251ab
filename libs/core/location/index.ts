import type { ConfiguredLocation } from '../prayer';

export { GPS_LOCATION_ID } from './records';

export interface SavedLocation extends ConfiguredLocation {
  id: string;
  name: string;
  source: 'gps' | 'search';
}
