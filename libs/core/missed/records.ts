import type { RecordDefinitions } from '../records/definition';

export const missedRecordDefinitions = {} satisfies RecordDefinitions;
