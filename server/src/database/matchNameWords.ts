import type {Queryable, SqlFragment} from './connect';

/** True when each word of `searchText` begins a word of `name`, ignoring letter case and е/ё. */
export function matchNameWords(
  sql: Queryable,
  name: SqlFragment,
  searchText: string,
): SqlFragment {
  // A tsvector prints as quoted words, 'a' 'b', which becomes the prefix query 'a':* & 'b':*.
  return sql`extract_name_words(${name}) @@
    (replace(nullif(extract_name_words(${searchText})::text, ''), ' ', ':* & ') || ':*')::tsquery`;
}
