import { z } from 'zod/v3';

const errorCodesSchema = z.object({
  code: z.union([z.string(), z.number()]).optional(),
  status: z.number().optional(),
  statusCode: z.number().optional(),
  httpStatusCode: z.number().optional(),
});

/** The loggable fields of `error`. Its message and other fields can contain a token or the prompt. */
export const summarizeError = (error: unknown): object => ({
  errorType: error?.constructor?.name,
  ...errorCodesSchema.safeParse(error).data,
});
