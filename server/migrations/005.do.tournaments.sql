create table tournaments (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  -- A copy of the club's city, so that one index serves the schedule's city filter.
  city_id integer not null references cities,
  season_id uuid references seasons,
  -- Shared by the tournaments that one repeat rule published.
  series_id uuid,
  idempotency_key text check (char_length(idempotency_key) <= 64),
  title text not null check (char_length(title) between 1 and 80),
  description text not null default '' check (char_length(description) <= 2000),
  start_at timestamptz(3) not null,
  late_reg_end_at timestamptz(3) not null check (late_reg_end_at >= start_at),
  capacity integer not null check (capacity between 2 and 500),
  buy_in integer not null check (buy_in between 0 and 1000000),
  allows_reentry boolean not null default false,
  status text not null default 'scheduled' check (
    status in ('scheduled', 'registration_closed', 'running', 'final_table', 'finished', 'cancelled')
  ),
  registered_count integer not null default 0 check (registered_count between 0 and capacity),
  updated_at timestamptz(3) not null
) with (fillfactor = 90); -- Free space lets a change of registered_count skip the indexes.
create index tournaments_schedule on tournaments (start_at, id, late_reg_end_at, buy_in)
  where status not in ('finished', 'cancelled');
create index tournaments_city_schedule on tournaments (city_id, start_at, id, late_reg_end_at, buy_in)
  where status not in ('finished', 'cancelled');
create index on tournaments (club_id, start_at, id);
create unique index on tournaments (club_id, idempotency_key) where idempotency_key is not null;
create index on tournaments (series_id, start_at) where series_id is not null;

create table registrations (
  id uuid primary key default gen_random_uuid(),
  tournament_id uuid not null references tournaments,
  user_id uuid not null references users,
  token text collate "C" not null unique check (char_length(token) = 32),
  state text not null default 'registered'
    check (state in ('registered', 'checked_in', 'cancelled', 'no_show')),
  registered_at timestamptz(3) not null,
  checked_in_at timestamptz(3) check ((checked_in_at is not null) = (state = 'checked_in')),
  final_table boolean not null default false,
  place integer check (place >= 1),
  points integer check (points >= 0),
  check (state = 'checked_in' or (place is null and points is null and not final_table)),
  unique (tournament_id, user_id),
  -- Deferrable, so that one statement can shift or swap places.
  constraint registrations_place_is_unique
    exclude (tournament_id with =, place with =) where (place is not null) deferrable
);
create index on registrations (user_id, state);

create table waitlist_entries (
  tournament_id uuid not null references tournaments,
  -- Drawn under the tournament's row lock, so it gives the order of joining.
  sequence_number bigint generated always as identity,
  user_id uuid not null references users,
  primary key (tournament_id, sequence_number),
  unique (user_id, tournament_id)
);
