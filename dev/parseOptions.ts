import {parseArgs, type ParseArgsConfig} from 'node:util';
import * as z from 'zod';

export const seedSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(999_999_999)
  .default(1);

/** Validates the command line against `schema`. On an error, prints it with `usage` and exits with status 2. */
export function parseOptions<Schema extends z.ZodType>(
  options: ParseArgsConfig['options'],
  schema: Schema,
  usage: string,
): z.output<Schema> {
  try {
    return schema.parse({...parseArgs({options}).values});
  } catch (error) {
    console.error(
      error instanceof z.ZodError ? z.prettifyError(error) : String(error),
    );
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
}
