import type { RecordDefinitions } from '../records/definition';

export const adhkarRecordDefinitions = {} satisfies RecordDefinitions;
