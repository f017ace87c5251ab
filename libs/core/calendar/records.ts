import { z } from 'zod';
import type { RecordDefinitions } from '../records/definition';

export const calendarRecordDefinitions = {
  calendarSettings: {
    schema: z.looseObject({
      adjustmentDays: z.int().min(-1).max(1).default(0),
    }),
  },
} satisfies RecordDefinitions;
