-- One row per finished tournament. Places and points are on its registrations, and a
-- registration counts toward statistics and standings exactly when its points are not null.
create table results (
  tournament_id uuid primary key references tournaments,
  player_count integer not null check (player_count >= 0),
  -- False when the winner has the final-table flag only by having won.
  is_winner_marked boolean not null,
  finished_at timestamptz(3) not null,
  corrected_at timestamptz(3),
  voided_at timestamptz(3),
  -- Null again once its author's account is deleted.
  reason text check (char_length(reason) between 1 and 300),
  check (reason is null or corrected_at is not null or voided_at is not null)
);

create index registrations_history on registrations (user_id, checked_in_at, tournament_id)
  where place is not null;
create index tournaments_by_season on tournaments (season_id, start_at);

-- Every table below is derived from the results. They omit foreign keys, whose checks
-- would lock each player's `users` row during Finish.

create table player_statistics (
  user_id uuid not null,
  club_id uuid not null,
  played integer not null,
  wins integer not null,
  final_tables integer not null,
  place_sum integer not null,
  primary key (user_id, club_id)
) with (fillfactor = 90);
create index on player_statistics (club_id);

create table user_achievements (
  user_id uuid not null,
  code text not null,
  earned_at timestamptz(3) not null,
  is_celebrated boolean not null default false,
  primary key (user_id, code)
);
create index on user_achievements (user_id) where code = 'top_100';

-- Ascending byte order is leaderboard order. The first 4 bytes depend on the points alone.
create function build_sort_key(
  points integer, wins integer, played integer, user_created_at timestamptz, user_id uuid
) returns bytea language sql immutable parallel safe
return int4send(~points) || int4send(~wins) || int4send(played)
  || int8send((extract(epoch from user_created_at at time zone 'UTC') * 1000)::bigint)
  || uuid_send(user_id);

create table standings (
  season_id uuid not null,
  user_id uuid not null,
  user_created_at timestamptz(3) not null,
  -- Copies from `users`, so that a page needs no join.
  -- Deleting an account clears the name and the photo.
  display_name text,
  photo_id uuid,
  city_id integer,
  points integer not null,
  played integer not null,
  wins integer not null,
  final_tables integer not null,
  sort_key bytea not null
    generated always as (build_sort_key(points, wins, played, user_created_at, user_id)) stored,
  primary key (user_id, season_id)
) with (autovacuum_vacuum_scale_factor = 0.002); -- Frequent vacuums keep a rank's count index-only.
create index on standings (season_id, sort_key);
create index on standings (city_id, season_id, sort_key);

create function lock_standings() returns void language sql
return pg_advisory_xact_lock(hashtext('standings'));

create function copy_profile_to_standings() returns trigger language plpgsql as $$
begin
  perform lock_standings();
  update standings set display_name = new.display_name, photo_id = new.photo_id
  where user_id = new.id;
  return null;
end $$;

-- Deferred to the commit, so that the lock is taken after every tournament lock.
create constraint trigger copy_profile_to_standings after update on users
  deferrable initially deferred for each row
  when (
    old.display_name is not null
    and (old.display_name, old.photo_id) is distinct from (new.display_name, new.photo_id)
  )
  execute function copy_profile_to_standings();

create table club_standings (
  season_id uuid not null,
  club_id uuid not null,
  user_id uuid not null,
  user_created_at timestamptz(3) not null,
  points integer not null,
  played integer not null,
  wins integer not null,
  sort_key bytea not null
    generated always as (build_sort_key(points, wins, played, user_created_at, user_id)) stored,
  primary key (user_id, season_id, club_id)
);
create index on club_standings (club_id, season_id, sort_key);

-- The rank index: a rank is a sum of a few of these counts, so no rank is ever stored.
-- In all three tables, city_id 0 means the whole country.

-- Players per 64 points: block is points / 64.
create table rank_block_counts (
  season_id uuid not null,
  city_id integer not null,
  block integer not null,
  player_count integer not null,
  primary key (season_id, city_id, block)
) with (fillfactor = 70);

create table rank_point_counts (
  season_id uuid not null,
  city_id integer not null,
  points integer not null,
  player_count integer not null,
  primary key (season_id, city_id, points)
) with (fillfactor = 70);

-- A large tie on points is cut into consecutive segments, each ending at last_sort_key inclusive.
-- Players after a tie's last segment belong to none.
create table rank_tie_segments (
  season_id uuid not null,
  city_id integer not null,
  points integer not null,
  last_sort_key bytea not null,
  player_count integer not null,
  primary key (season_id, city_id, points, last_sort_key)
) with (fillfactor = 70);
