import {randomUUID} from 'node:crypto';
import * as z from 'zod';

export function toJsonSchema(schema) {
  return z.toJSONSchema(schema, {io: 'input'});
}

/** The JSON schema of a value, without its `null` alternative. */
export function unwrapSchema(schema) {
  return (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
}

function createSampleString({format, minLength = 0}) {
  const samples = {
    uuid: randomUUID(),
    'date-time': '2031-05-01T16:00:00Z',
    date: '2031-05-01',
  };
  return samples[format] ?? 'a'.repeat(Math.max(minLength, 8));
}

function createSample(wrappedSchema, knownValues) {
  const schema = unwrapSchema(wrappedSchema);
  if ('const' in schema || schema.enum) {
    return schema.const ?? schema.enum[0];
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties)
          .filter(([name]) => schema.required?.includes(name))
          .map(([name, property]) => [
            name,
            knownValues[name] ?? createSample(property, knownValues),
          ]),
      );
    case 'array':
      return [createSample(schema.items, knownValues)];
    case 'string':
      return createSampleString(schema);
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

function getPathId(path: string, {club, season, users}, tournament) {
  const idsByCollection = {
    tournaments: tournament.id,
    clubs: club.id,
    seasons: season.id,
    channels: club.chatChannelId,
    players: users.secondPlayer.id,
    blocks: users.secondPlayer.id,
    users: users.secondPlayer.id,
  };
  return idsByCollection[path.match(/(\w+)\/:id/)?.[1]];
}

/** A well-formed input for the route, generated from its schemas and aimed at the demo's records. */
export function createSampleInput(
  route,
  demo,
  tournament = demo.tournaments.running,
) {
  const knownValues = {
    userId: demo.users.newcomer.id,
    cityId: demo.club.cityId,
    contact: 'sample@finalka.test',
    code: '123456',
  };
  const createPart = (schema, extraValues = {}) =>
    schema &&
    createSample(toJsonSchema(schema), {...knownValues, ...extraValues});
  return {
    params: createPart(route.params, {
      id: getPathId(route.path, demo, tournament),
      code: undefined,
    }),
    query: createPart(route.query),
    body: createPart(route.body),
  };
}
