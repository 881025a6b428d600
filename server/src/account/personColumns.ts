import {accountRoutes} from '@finalka/domain/account/routes';
import {buildRoutePath} from '@finalka/domain/api/definitions';
import type {Language} from '@finalka/domain/common/language';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import type {Queryable, SqlFragment} from '../database/connect';

export const PHOTO_URL_PREFIX = buildRoutePath(accountRoutes.getPhoto, {
  id: '',
});

export function selectPhotoUrl(sql: Queryable): SqlFragment {
  return sql`${PHOTO_URL_PREFIX}::text || users.photo_id as photo_url`;
}

/** The columns of `Person`, for a query that joins `users`. */
export function selectPersonColumns(
  sql: Queryable,
  language: Language,
): SqlFragment {
  return sql`
    users.id as user_id,
    coalesce(users.display_name, ${DELETED_PLAYER_NAME[language]}) as display_name,
    ${selectPhotoUrl(sql)}`;
}
