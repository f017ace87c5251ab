import { createCityEntry } from '../../libs/core/location';
import { addLocation } from '../../libs/redux/location';
import type { ServiceContext } from '../../src/services/context';
import { findCities, loadCity } from '../../src/services/location/loadCities';

/** Saves and activates the first result of a city search for `query`. */
export async function applyCityParameter(
  context: ServiceContext,
  query: string,
): Promise<void> {
  const [result] = await findCities(context, query, 'en');
  if (!result)
    throw new RangeError(`city must match a city's name, received ${query}`);
  context.store.dispatch(
    addLocation(createCityEntry(await loadCity(context, result.cityIndex))),
  );
}
