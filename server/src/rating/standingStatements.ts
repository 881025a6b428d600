import {
  PAGE_WITH_PREVIOUS_ROWS,
  selectConsecutiveRank,
  selectRank,
  selectNonConsecutiveRank,
} from './rankSql';

const COLUMNS =
  'user_id, display_name, photo_id, city_id, points, played, wins, final_tables';

/** Parameters: $1 season id, $2 user id. */
export const STANDING_STATEMENT = `
  select ${COLUMNS}, ${selectRank('own', 'national')} as rank, null as city_rank
  from standings as own where season_id = $1 and user_id = $2`;

export const STANDING_WITH_CITY_RANK_STATEMENT = `
  select ${COLUMNS}, ${selectRank('own', 'national')} as rank,
    case when city_id is not null then ${selectRank('own', 'city')} end as city_rank
  from standings as own where season_id = $1 and user_id = $2`;

type PagePosition = 'top' | 'after' | 'before' | 'around';

interface PageShape {
  position: PagePosition;
  hasCity: boolean;
  rowCount: number;
}

function selectFromPosition({position, hasCity, rowCount}: PageShape): string {
  const inScope = `select * from standings where season_id = $1 ${hasCity ? 'and city_id = $2' : ''}`;
  const anchor = hasCity ? '$3' : '$2';
  switch (position) {
    case 'top':
      return `${inScope} order by sort_key`;
    case 'after':
      return `${inScope} and sort_key > decode(${anchor}, 'hex') order by sort_key`;
    case 'before':
      return `${inScope} and sort_key < decode(${anchor}, 'hex') order by sort_key desc`;
    case 'around':
      return `${inScope} and sort_key >= coalesce((
        select sort_key from (
          ${inScope} and sort_key <= (select sort_key from standings where season_id = $1 and user_id = ${anchor})
          order by sort_key desc limit ${Math.floor(rowCount / 2)}
        ) as upper_half
        order by sort_key limit 1
      ), '') order by sort_key`;
  }
}

function buildPageStatement(shape: PageShape): string {
  const rankInScope =
    shape.position === 'top'
      ? 'row_number() over (order by sort_key)'
      : selectConsecutiveRank(shape.hasCity ? 'city' : 'national');
  const ranksFromPage = shape.hasCity
    ? `(${selectNonConsecutiveRank()})::integer as rank, (${rankInScope})::integer as city_rank from ${PAGE_WITH_PREVIOUS_ROWS}`
    : `(${rankInScope})::integer as rank, null as city_rank from page`;
  // With the row count as a parameter, PostgreSQL would plan the statement again on every call.
  return `
    with page as (${selectFromPosition(shape)} limit ${shape.rowCount})
    select ${COLUMNS}, encode(sort_key, 'hex') as cursor_key, ${ranksFromPage}
    order by sort_key`;
}

const pageStatements = new Map<string, string>();

/** Parameters: the season id; the city id, if any; then the sort key or the user id that `position` refers to. */
export function getPageStatement(shape: PageShape): string {
  const key = `${shape.position}:${shape.hasCity}:${shape.rowCount}`;
  const statement = pageStatements.get(key) ?? buildPageStatement(shape);
  pageStatements.set(key, statement);
  return statement;
}
