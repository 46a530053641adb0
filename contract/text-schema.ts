import { z } from 'zod';
import { countCharacters } from './text';

const MAX_FILE_METADATA_LENGTH = 1_000;

/** `maxLength` counts code points; zod's own `max` counts UTF-16 code units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength);
}

/** An attachment's `fileName` or `mimeType`. */
export const fileMetadataSchema = createTextSchema(MAX_FILE_METADATA_LENGTH);
