import {createErrorMap} from '@finalka/domain/api/validation';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import {getLanguage} from '../utils/i18n';

/** A form checked by a domain schema, with the same messages that the server would give. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema, {error: createErrorMap(getLanguage())}),
    defaultValues,
  });
}
