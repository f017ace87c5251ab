import {
  getCityDirectoryFile,
  getNameBlockFile,
  listNameBlockIndices,
  parseCityQuery,
  searchCities,
  type CityResult,
} from '../../../libs/core/cities';
import { useContent, useFormatter, usePlatform } from '../../hooks';
import { useContents, type ContentState } from '../../hooks/useContents';
import { useLastDefined } from '../../hooks/useLastDefined';

export type CitySearch = ContentState<{ query: string; results: CityResult[] }>;

/** Searches during the render. The previous results stay while a block is being read. */
export function useCitySearch(query: string): CitySearch {
  const { language } = useFormatter();
  const deviceTimezone = usePlatform().locale.getTimezone();
  const readings = parseCityQuery(query);
  const directoryQuery = useContent(getCityDirectoryFile(language));
  const directory = directoryQuery.data;
  const blocksQuery = useContents(
    directory
      ? listNameBlockIndices(directory, readings).map(getNameBlockFile)
      : [],
  );
  const blocks = blocksQuery.data;
  const results =
    directory &&
    blocks &&
    searchCities(readings, { directory, blocks, language, deviceTimezone });
  const { isError, refetch } = directory ? blocksQuery : directoryQuery;
  return {
    isError,
    refetch,
    data: useLastDefined(results && { query, results }),
  };
}
