import type { z } from 'zod';

export interface RecordDefinition {
  /** A loose object schema, so that fields from a later release are kept. */
  schema: z.ZodType<object>;
  /** Whether a record of this type never leaves the device. */
  isDeviceOnly?: boolean | ((id: string) => boolean);
  /**
   * Records whose ids share this many leading characters share one storage value.
   * It bounds the cost of an edit and keeps each value under the size limit.
   */
  partitionKeyLength?: number;
}

export type RecordDefinitions = Record<string, RecordDefinition>;
