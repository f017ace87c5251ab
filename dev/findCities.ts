import {
  getCityDirectoryFile,
  getNameBlockFile,
  listNameBlockIndices,
  parseCityQuery,
  searchCities,
  type CityResult,
} from '../libs/core/cities';
import type { Language } from '../libs/core/language';
import type { ServiceContext } from '../src/services/context';
import { loadContent } from '../src/services/loadContent';

/** Runs the city search without React. */
export async function findCities(
  context: ServiceContext,
  query: string,
  {
    language = 'en',
    deviceTimezone = 'UTC',
  }: { language?: Language; deviceTimezone?: string } = {},
): Promise<CityResult[]> {
  const readings = parseCityQuery(query);
  const directory = await loadContent(context, getCityDirectoryFile(language));
  const blocks = await Promise.all(
    listNameBlockIndices(directory, readings).map(index =>
      loadContent(context, getNameBlockFile(index)),
    ),
  );
  return searchCities(readings, {
    directory,
    blocks,
    language,
    deviceTimezone,
  });
}
