import {z} from 'zod';
import additions from './additions.json';
import exclusions from './exclusions.json';
import type {GeoNamesRecord} from './geonames';
import overrides from './overrides.json';

export type CorrectedRecord = GeoNamesRecord & {
  name?: string;
  latinName?: string;
};

const additionSchema = z
  .tuple([z.int(), z.string(), z.string(), z.number(), z.number(), z.int()])
  .transform(
    ([id, name, regionCode, lat, lng, population]): CorrectedRecord => ({
      id,
      name,
      regionCode,
      lat,
      lng,
      population,
      featureCode: 'PPL',
      asciiName: '',
      alternateNames: [],
    }),
  );

/** Applies the model-labelled exclusions, overrides and additions. */
export function applyCorrections(records: GeoNamesRecord[]): CorrectedRecord[] {
  const excludedIds = new Set(
    Object.values(exclusions).flatMap(namesById =>
      Object.keys(namesById).map(Number),
    ),
  );
  const overridesById = new Map<number, Partial<CorrectedRecord>>(
    overrides.map(override => [override.id, override]),
  );
  const sourceIds = new Set(records.map(({id}) => id));
  const unknownIds = [...excludedIds, ...overridesById.keys()].filter(
    id => !sourceIds.has(id),
  );
  if (unknownIds.length > 0) {
    throw new Error(
      `The source has no record for these corrected ids: ${unknownIds.join(', ')}`,
    );
  }
  return [
    ...records
      .filter(({id}) => !excludedIds.has(id))
      .map(record => ({...record, ...overridesById.get(record.id)})),
    ...z.array(additionSchema).parse(additions),
  ];
}
