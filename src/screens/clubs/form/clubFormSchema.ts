import {
  formatCoordinates,
  parseCoordinates,
} from '@finalka/domain/clubs/coordinates';
import {clubFieldsSchema, type Club} from '@finalka/domain/clubs/schemas';
import * as z from 'zod';

const coordinatesTextSchema = z.string().transform((text, context) => {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    context.addIssue({
      code: 'custom',
      params: {errorCode: 'coordinates_malformed'},
    });
    return z.NEVER;
  }
  return coordinates;
});

/** The API's fields, with one text field in place of `lat` and `lng`. */
export const clubFormSchema = clubFieldsSchema
  .omit({lat: true, lng: true})
  .extend({coordinates: coordinatesTextSchema})
  .transform(({coordinates, ...fields}) => ({...fields, ...coordinates}));

export type ClubFormValues = z.input<typeof clubFormSchema>;

export function toClubFormValues(
  club: Club | undefined,
  homeCityId: number | undefined,
): Partial<ClubFormValues> {
  return {
    name: club?.name ?? '',
    cityId: club?.cityId ?? homeCityId,
    addressText: club?.addressText ?? '',
    hours: club?.hours ?? '',
    coordinates: club ? formatCoordinates(club) : '',
  };
}
