import type { RecordDefinitions } from '../records/definition';

export const planRecordDefinitions = {} satisfies RecordDefinitions;
