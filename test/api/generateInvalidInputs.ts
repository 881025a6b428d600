import {routes} from '@finalka/domain/api/routes';
import {
  FORGED_CURSORS,
  INVALID_JSON_VALUES,
  INVALID_TEXTS,
} from './invalidValues';
import {createSampleInput, toJsonSchema, unwrapSchema} from './sampleInput';

/** Moderators' routes come last, because a valid call can suspend the club that the others use. */
export function listRoutesWithInput() {
  return Object.entries(routes)
    .filter(([, route]) => route.params || route.query || route.body)
    .sort(
      ([, first], [, second]) =>
        Number(first.access === 'moderator') -
        Number(second.access === 'moderator'),
    );
}

export function getPermittedUser({access = 'signedIn'}, {users}) {
  if (access === 'moderator') {
    return users.moderator;
  }
  return /^(club|tournament)/.test(access) ? users.firstAdmin : users.regular;
}

function listValues(part: string, fieldName: string) {
  if (part === 'body') {
    return INVALID_JSON_VALUES;
  }
  return fieldName === 'cursor' ? FORGED_CURSORS : INVALID_TEXTS;
}

/** The route's sample input with one field replaced at a time. Some replacements are odd but pass the schema. */
export function generateInvalidInputs(route, demo) {
  const sample = createSampleInput(route, demo);
  return ['params', 'query', 'body']
    .filter(part => route[part])
    .flatMap(part =>
      Object.keys(unwrapSchema(toJsonSchema(route[part])).properties).flatMap(
        fieldName =>
          listValues(part, fieldName).map(value => {
            const changedPart = {...sample[part], [fieldName]: value};
            return {
              input: {...sample, [part]: changedPart},
              isSchemaValid: route[part].safeParse(changedPart).success,
            };
          }),
      ),
    );
}
