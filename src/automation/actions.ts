import { z } from 'zod';
import { TEXT_LIMITS } from '@contracts/records';

/** A request that cannot run. Its message is a sentence for the user. */
export class InvalidRequestError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InvalidRequestError';
  }
}

/** An absent parameter becomes the empty string. */
function createTextSchema(label: string, maximumLength: number) {
  return z
    .string(`The ${label} must be text.`)
    .trim()
    .max(
      maximumLength,
      `The ${label} can have at most ${maximumLength} characters.`,
    )
    .default('');
}

const QUALITY_MESSAGE = 'The quality must be a whole number from 1 to 5.';

/** An item's ID or its name. */
const itemSchema = createTextSchema('model name', TEXT_LIMITS.itemName);
const libraryNameSchema = createTextSchema(
  'library name',
  TEXT_LIMITS.libraryName,
);

const actionSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('search'),
      query: createTextSchema('search text', TEXT_LIMITS.itemName),
    }),
    z.object({ type: z.literal('openItem'), item: itemSchema }),
    z.object({
      type: z.literal('convertItem'),
      item: itemSchema,
      format: z
        .string()
        .toLowerCase()
        .pipe(z.enum(['stl', 'usdz'], 'The format must be STL or USDZ.'))
        .optional(),
    }),
    z.object({
      type: z.literal('logPrint'),
      item: itemSchema,
      printer: createTextSchema('printer', TEXT_LIMITS.printer),
      filament: createTextSchema('filament', TEXT_LIMITS.filament),
      quality: z.coerce
        .number(QUALITY_MESSAGE)
        .int(QUALITY_MESSAGE)
        .min(1, QUALITY_MESSAGE)
        .max(5, QUALITY_MESSAGE)
        .optional(),
      note: createTextSchema('note', TEXT_LIMITS.longText),
    }),
    z.object({ type: z.literal('createLibrary'), name: libraryNameSchema }),
    z.object({
      type: z.literal('importDirectory'),
      /** A library's ID or its name. */
      library: libraryNameSchema,
    }),
  ],
  'Meshfolio doesn’t have that action.',
);

export type Action = z.infer<typeof actionSchema>;
export type ActionOf<Type extends Action['type']> = Extract<
  Action,
  { type: Type }
>;

/** Drops unknown parameters. Throws InvalidRequestError for the first invalid one. */
export function parseAction(input: unknown): Action {
  const result = actionSchema.safeParse(input);
  if (!result.success) {
    throw new InvalidRequestError(result.error.issues[0].message);
  }
  return result.data;
}
