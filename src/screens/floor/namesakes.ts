import type {Person} from '@finalka/domain/common/person';
import {normalizeSearchText} from '@finalka/domain/common/searchText';

const ID_PREFIX_LENGTH = 4;

/** By user id, for each person whose name another one shares: the start of the id that their Profile shows. */
export function buildNamesakeLabels(
  people: Pick<Person, 'userId' | 'displayName'>[],
): Map<string, string> {
  const userIdsByName = new Map<string, Set<string>>();
  for (const {userId, displayName} of people) {
    const name = normalizeSearchText(displayName);
    userIdsByName.set(
      name,
      (userIdsByName.get(name) ?? new Set<string>()).add(userId),
    );
  }
  return new Map(
    [...userIdsByName.values()]
      .filter(userIds => userIds.size > 1)
      .flatMap(userIds => [...userIds])
      .map(userId => [userId, `ID ${userId.slice(0, ID_PREFIX_LENGTH)}`]),
  );
}
