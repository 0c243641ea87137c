import { z } from 'zod';
import { formatInteger } from './formatting';
import { TEXT_LIMITS } from './records';

function createTextSchema(maximumLength: number) {
  return z
    .string()
    .trim()
    .max(
      maximumLength,
      `Use at most ${formatInteger(maximumLength)} characters.`,
    );
}

const printFieldsSchema = z.object({
  printer: createTextSchema(TEXT_LIMITS.printer).min(1, 'Enter the printer.'),
  filament: createTextSchema(TEXT_LIMITS.filament).min(
    1,
    'Enter the filament.',
  ),
  quality: z
    .int()
    .min(1, 'Rate the print from 1 to 5.')
    .max(5, 'Rate the print from 1 to 5.'),
  printedOn: z.iso.date('Choose a date.'),
  note: createTextSchema(TEXT_LIMITS.longText),
});
export type PrintFormValues = z.infer<typeof printFieldsSchema>;

/**
 * Returns the rules for a print that the user enters; today is the device's calendar date
 * (yyyy-MM-dd). savedDate stays valid, since a print from a time zone further east can follow today.
 */
export function createPrintFormSchema(
  today: string,
  savedDate?: string,
): typeof printFieldsSchema {
  return printFieldsSchema.extend({
    printedOn: printFieldsSchema.shape.printedOn.refine(
      printedOn => printedOn <= today || printedOn === savedDate,
      'The date can’t be in the future.',
    ),
  });
}
