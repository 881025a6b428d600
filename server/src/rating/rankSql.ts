// SQL text that derives ranks from the rank index. Arguments are aliases and expressions
// written in the source, never request data.

export type RankScope = 'national' | 'city';

function matchScope(row: string, scope: RankScope): string {
  return `season_id = ${row}.season_id and city_id = ${scope === 'city' ? `${row}.city_id` : 0}`;
}

function sumPlayers(table: string, condition: string): string {
  return `(select coalesce(sum(player_count), 0) from ${table} where ${condition})`;
}

function matchEarlierSegments(row: string, scope: RankScope): string {
  return `${matchScope(row, scope)} and points = ${row}.points and last_sort_key < ${row}.sort_key`;
}

function countWithPointsUpTo(
  row: string,
  scope: RankScope,
  maxPoints: string,
): string {
  return sumPlayers(
    'rank_point_counts',
    `${matchScope(row, scope)} and points > ${row}.points and points <= ${maxPoints}`,
  );
}

function countWithMorePoints(row: string, scope: RankScope): string {
  const higherBlocks = `${matchScope(row, scope)} and block > ${row}.points / 64`;
  return `${sumPlayers('rank_block_counts', higherBlocks)}
    + ${countWithPointsUpTo(row, scope, `${row}.points / 64 * 64 + 63`)}`;
}

/** Counts from the end of the previous segment, or from the start of the tie, through `row`. */
function countWithinSegment(row: string, scope: RankScope): string {
  return `(
    select count(*) from standings
    where season_id = ${row}.season_id ${scope === 'city' ? `and city_id = ${row}.city_id` : ''}
      and sort_key <= ${row}.sort_key
      and sort_key > coalesce(
        (select last_sort_key from rank_tie_segments where ${matchEarlierSegments(row, scope)}
          order by last_sort_key desc limit 1),
        substring(${row}.sort_key for 4)
      )
  )`;
}

/** The rank of the `standings` row aliased `row`. */
export function selectRank(row: string, scope: RankScope): string {
  return `(
    ${countWithMorePoints(row, scope)}
    + ${sumPlayers('rank_tie_segments', matchEarlierSegments(row, scope))}
    + ${countWithinSegment(row, scope)}
  )`;
}

/** Ranks for `page`, whose rows are consecutive in `scope`: only the first needs the index. */
export function selectConsecutiveRank(scope: RankScope): string {
  return `row_number() over (order by page.sort_key) - 1 + (
    select ${selectRank('first_row', scope)}
    from (select * from page order by sort_key limit 1) as first_row
  )`;
}

export const PAGE_WITH_PREVIOUS_ROWS = `(
  select *, lag(points) over by_rank as previous_points, lag(sort_key) over by_rank as previous_sort_key
  from page window by_rank as (order by sort_key)
) as page`;

/** National ranks for one city's `PAGE_WITH_PREVIOUS_ROWS`. Each row sums only the counts since the previous row. */
export function selectNonConsecutiveRank(): string {
  const segmentsSincePreviousRow = `${matchEarlierSegments('page', 'national')}
    and last_sort_key >= coalesce(page.previous_sort_key, '')`;
  return `
    sum((case
      when page.previous_points is null then ${countWithMorePoints('page', 'national')}
      when page.previous_points = page.points then 0
      else ${countWithPointsUpTo('page', 'national', 'page.previous_points')}
    end)::integer) over (order by page.sort_key)
    + sum(${sumPlayers('rank_tie_segments', segmentsSincePreviousRow)}::integer)
      over (partition by page.points order by page.sort_key)
    + ${countWithinSegment('page', 'national')}`;
}
