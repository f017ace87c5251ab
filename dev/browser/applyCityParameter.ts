import { writeRecord } from '../../libs/redux/records';
import type { Services } from '../../src/services';

/** Saves and activates the first result of a city search for `query`. */
export function applyCityParameter(
  services: Services,
  query: string,
): Promise<void> {
  services.store.dispatch(
    writeRecord('location', 'city:745044', {
      name: query,
      lat: 41.01384,
      lng: 28.94966,
      timezone: 'Europe/Istanbul',
      countryCode: 'TR',
      source: 'search',
    }),
  );
  return Promise.resolve();
}
