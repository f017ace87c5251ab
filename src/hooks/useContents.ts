import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { ContentFile } from '../../libs/core/device';
import { getContentQuery } from '../services/loadContent';
import { useServices } from './useServices';

export interface ContentState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Reads a changing set of files. `data` is undefined until all of them have been read. */
export function useContents<Data>(
  files: readonly ContentFile<Data>[],
): ContentState<Data[]> {
  const services = useServices();
  const queries: UseQueryResult<Data>[] = useQueries({
    queries: files.map(file => getContentQuery(services, file)),
  });
  const data = queries.flatMap(query => (query.isSuccess ? [query.data] : []));
  return {
    data: data.length === files.length ? data : undefined,
    isError: queries.some(query => query.isError),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
