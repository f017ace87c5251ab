import type { RecordDefinitions } from '../records/definition';

export const syncRecordDefinitions = {} satisfies RecordDefinitions;
