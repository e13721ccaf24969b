import { z } from 'zod';

import type { LogEntry } from '@/services/api/generated';
import { zLogEntryContent } from '@/services/api/generated/zod.gen';
import type { CalendarDate } from '@/utils/dates';

import { formatHours, parseHours, sumHours } from './hours';

export const EARLIEST_ENTRY_DATE = '1950-01-01';

const apiFields = zLogEntryContent.shape;
const MAX_HOURS_PER_DAY = apiFields.hours.maxValue ?? Infinity;

export type EntryFormValues = z.input<ReturnType<typeof createEntrySchema>>;
export type EntryContent = z.output<ReturnType<typeof createEntrySchema>>;

function createTextSchema({ maxLength }: z.ZodString) {
  return z
    .string()
    .trim()
    .max(maxLength ?? Infinity, {
      error: ({ input }) =>
        `Use ${maxLength} characters or fewer. This has ${String(input).length}.`,
    });
}

function createOptionalTextSchema(apiField: typeof apiFields.notes) {
  return createTextSchema(apiField.unwrap().unwrap().unwrap()).transform((text) => text || null);
}

const hoursSchema = z
  .string()
  .transform(parseHours)
  .pipe(
    z
      .number('Enter hours like 1.5 or 1:30.')
      .refine((hours) => apiFields.hours.safeParse(hours).success, {
        error: `Enter ${apiFields.hours.minValue} to ${MAX_HOURS_PER_DAY} hours.`,
        abort: true,
      }),
  );

/** `otherEntries` is the log without the entry that the form edits. */
export function createEntrySchema(otherEntries: readonly LogEntry[], today: CalendarDate) {
  return z
    .object({
      date: z
        .string()
        .refine((date) => date <= today, 'The date can’t be in the future.')
        .refine(
          (date) => date >= EARLIEST_ENTRY_DATE,
          'That date is too long ago. Check the year.',
        ),
      category: apiFields.category,
      task: createTextSchema(apiFields.task).min(1, 'Describe the work you did.'),
      hours: hoursSchema,
      aircraft: createOptionalTextSchema(apiFields.aircraft),
      supervisor: createOptionalTextSchema(apiFields.supervisor),
      notes: createOptionalTextSchema(apiFields.notes),
    })
    .superRefine((content, context) => {
      const dayTotal = sumHours([
        content,
        ...otherEntries.filter(({ date }) => date === content.date),
      ]);
      if (dayTotal <= MAX_HOURS_PER_DAY) return;
      context.addIssue({
        code: 'custom',
        path: ['hours'],
        message: `That makes ${formatHours(dayTotal)} hours on this day. A day can’t total more than ${MAX_HOURS_PER_DAY}.`,
      });
    });
}
