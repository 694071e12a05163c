import { z } from 'zod';
import { countCodePoints, formatInteger } from '../text';

/** A string that `cleanText` normalizes before its length and any further rule are checked. */
export function createTextSchema(
  cleanText: (text: string) => string,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= maxLength, {
      abort: true,
      error: ({ input }) =>
        `Use at most ${formatInteger(maxLength)} characters. ` +
        `This has ${formatInteger(countCodePoints(String(input)))}.`,
    });
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}
