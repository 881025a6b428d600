import type {Queryable, SqlFragment} from './connect';

/**
 * True when each word of `searchText` begins one of `nameWords`, ignoring letter case and е/ё.
 * `nameWords` is a result of `extract_name_words`.
 */
export function matchNameWords(
  sql: Queryable,
  nameWords: SqlFragment,
  searchText: string,
): SqlFragment {
  // A tsvector prints as quoted words, 'a' 'b', which becomes the prefix query 'a':* & 'b':*.
  // The subquery builds it once, not once per row.
  return sql`${nameWords} @@ (
    select (replace(nullif(extract_name_words(${searchText})::text, ''), ' ', ':* & ') || ':*')::tsquery
  )`;
}
