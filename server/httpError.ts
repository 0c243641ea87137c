import type { z } from 'zod';
import { describeValidationError } from '../contracts/api';

/** An error whose status and message are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HttpError';
  }
}

/** Throws a 400 that names each invalid field. */
export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpError(400, describeValidationError(result.error));
  }
  return result.data;
}
