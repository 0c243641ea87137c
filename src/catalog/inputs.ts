import { z } from 'zod';
import { TAG_COLORS, TEXT_LIMITS } from '@contracts/records';

function createNameSchema(maximumLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(maximumLength, `Use at most ${maximumLength} characters.`);
}

export const libraryInputSchema = z.object({
  name: createNameSchema(TEXT_LIMITS.libraryName),
  icon: z.string(),
});
export type LibraryInput = z.infer<typeof libraryInputSchema>;

export const tagInputSchema = z.object({
  name: createNameSchema(TEXT_LIMITS.tagName),
  color: z.enum(TAG_COLORS),
});
export type TagInput = z.infer<typeof tagInputSchema>;

export const itemNameSchema = createNameSchema(TEXT_LIMITS.itemName);
