import { pruneCountSessions } from '../../../libs/redux/adhkar';
import type { Service, ServiceContext } from '../context';

export type AdhkarService = Service;

export function createAdhkarService({ store }: ServiceContext): AdhkarService {
  const pruneSessions = (): void => store.dispatch(pruneCountSessions());
  return { handleForeground: pruneSessions };
}
