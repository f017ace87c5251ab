import type { RecordDefinitions } from '../records/definition';

export const alertRecordDefinitions = {} satisfies RecordDefinitions;
