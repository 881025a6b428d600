alter table registrations
  add column table_number smallint check (table_number >= 1),
  add column seat_number smallint check (seat_number between 1 and 10),
  add column reentry_count integer not null default 0 check (reentry_count >= 0),
  add check ((table_number is null) = (seat_number is null)),
  add check (table_number is null or (state = 'checked_in' and place is null)),
  -- Deferrable, so that one statement can redraw a table.
  add constraint registrations_seat_is_unique
    exclude (tournament_id with =, table_number with =, seat_number with =)
    where (table_number is not null) deferrable;

-- A tournament without a row here is played without seat assignments.
create table seatings (
  tournament_id uuid primary key references tournaments,
  table_size smallint not null check (table_size between 6 and 10),
  open_tables integer[] not null check (cardinality(open_tables) >= 1)
);

create table floor_log (
  id bigint generated always as identity primary key,
  tournament_id uuid not null references tournaments,
  kind text not null,
  -- What the action changed: a player's id, 'tables', 'clock' and so on.
  -- Within one scope, entries are undone newest first.
  scope text not null,
  -- The client's idempotency key.
  action_id text,
  actor_id uuid not null references users,
  player_id uuid references users,
  details jsonb not null,
  -- Null for an action that has no undo.
  undo_data jsonb,
  created_at timestamptz(3) not null,
  undone_by uuid references users,
  undone_at timestamptz(3) check ((undone_at is null) = (undone_by is null))
);
create index on floor_log (tournament_id, id);
create index on floor_log (tournament_id, scope, id);
create index on floor_log (tournament_id, action_id) where action_id is not null;

create table walk_in_codes (
  user_id uuid primary key references users,
  code text not null unique check (code ~ '^[0-9]{6}$'),
  expires_at timestamptz(3) not null
);
create index on walk_in_codes (expires_at);

create table walk_in_code_failures (
  club_id uuid primary key references clubs,
  window_start timestamptz(3) not null,
  failure_count integer not null
);
