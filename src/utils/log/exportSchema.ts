import { z } from 'zod';

import { zAccountChanges } from '@/services/api/generated/zod.gen';
import { createTextSchema } from '@/utils/textSchema';

const range = z.object({ startDate: z.string(), endDate: z.string() }).nullable();

const fullName = createTextSchema(
  zAccountChanges.shape.fullName.unwrap().unwrap().unwrap(),
  'Enter your name for the record.',
);

export const exportSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('pdf'), range, fullName }),
  z.object({ format: z.literal('csv'), range, fullName: z.string() }),
]);

export type ExportFormValues = z.infer<typeof exportSchema>;
