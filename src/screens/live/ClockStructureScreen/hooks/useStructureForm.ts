import {
  structureSchema,
  type Level,
  type Structure,
} from '@finalka/domain/live/schemas';
import {useEffect, useEffectEvent} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {formatInteger} from '../../../../utils/format';
import {parseInteger} from '../../../../utils/parseNumber';

interface StructureValues {
  startingStack: string;
  levels: Level[];
}

const formSchema = z
  .custom<StructureValues>()
  .transform((values): unknown => ({
    ...values,
    startingStack: parseInteger(values.startingStack),
  }))
  .pipe(structureSchema);

export function toStructureValues({
  startingStack,
  levels,
}: Structure): StructureValues {
  return {startingStack: formatInteger(startingStack), levels};
}

/** Follows `savedStructure`, which another admin can change, until the user edits the form. */
export function useStructureForm(
  savedStructure: Structure,
): UseFormReturn<StructureValues, unknown, Structure> {
  const form = useSchemaForm(formSchema, toStructureValues(savedStructure));
  const {isDirty} = form.formState;
  const resetUnlessEdited = useEffectEvent((structure: Structure) => {
    if (!isDirty) {
      form.reset(toStructureValues(structure));
    }
  });
  useEffect(() => resetUnlessEdited(savedStructure), [savedStructure]);
  return form;
}
