import {ApiError} from '@finalka/domain/api/errors';
import {createErrorMap} from '@finalka/domain/api/validation';
import {resolveLanguage, type Language} from '@finalka/domain/common/language';
import type {FastifyRequest} from 'fastify';
import type * as z from 'zod';

export function getRequestLanguage(request: FastifyRequest): Language {
  return resolveLanguage(request.headers['accept-language']?.split(',') ?? []);
}

/** Validates `input`, or throws `invalid_input` naming the first offending field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
  language: Language,
): Output {
  const result = schema.safeParse(input, {error: createErrorMap(language)});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new ApiError('invalid_input', {
    field: issue?.path.join('.') || inputName,
    message: issue?.message,
  });
}
