import * as z from 'zod';

/** A comma-separated setting. */
export const listSchema = z.string().transform(list =>
  list
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== ''),
);
