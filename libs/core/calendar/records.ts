import { z } from 'zod';
import type { RecordDefinitions } from '../records/definition';
import { clockTimeSchema } from '../time';

export const HIJRI_ADJUSTMENT_DAYS = [-1, 0, 1] as const;

export const calendarRecordDefinitions = {
  calendarSettings: {
    schema: z.looseObject({
      adjustmentDays: z.literal(HIJRI_ADJUSTMENT_DAYS).default(0),
    }),
  },
  fastEve: {
    schema: z.looseObject({
      fastEveReminder: z.boolean().default(false),
      fastEveTime: clockTimeSchema.default('20:00'),
    }),
  },
} satisfies RecordDefinitions;
