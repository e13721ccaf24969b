import { z } from 'zod';

/** Returns a schema for one non-empty line of text within the length limit of `serverSchema`. */
export function createTextSchema(serverSchema: z.ZodString, emptyMessage: string) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, { message: emptyMessage, abort: true })
    .refine(
      (text) => serverSchema.safeParse(text).success,
      `Use ${serverSchema.maxLength} characters or fewer.`,
    );
}
