create table alerts (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  user_id uuid not null references users,
  tournament_id uuid not null references tournaments,
  kind text not null check (
    kind in (
      'start', 'time_change', 'cancelled', 'final_table',
      'promoted', 'waitlisted', 'walk_in', 'released', 'seat_change', 'result_corrected'
    )
  ),
  -- The tournament's start when the alert was created.
  start_at timestamptz(3) not null,
  table_number integer,
  seat_number integer,
  created_at timestamptz(3) not null,
  is_acknowledged boolean not null default false,
  is_read boolean not null default false check (is_acknowledged or not is_read),
  -- The next attempt to send an e-mail or SMS copy. Null when none is pending.
  copy_due_at timestamptz(3)
);
create index on alerts (user_id, sequence_number);
create index on alerts (user_id) where not is_read;
create index on alerts (copy_due_at) where copy_due_at is not null;
create index on alerts (created_at);
create unique index on alerts (tournament_id, start_at, user_id) where kind = 'start';

create table device_tokens (
  token text collate "C" primary key,
  user_id uuid not null references users,
  session_id uuid not null unique references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web'))
);

-- The start reminders that a session's device has scheduled for itself.
create table device_reminders (
  session_id uuid not null references sessions on delete cascade,
  tournament_id uuid not null references tournaments,
  start_at timestamptz(3) not null,
  primary key (session_id, tournament_id)
);

-- One row per SMS copy, for the daily caps.
create table sms_copies (
  id bigint primary key generated always as identity,
  -- Null after the account's deletion: the copy still counts for the club.
  user_id uuid references users,
  club_id uuid not null references clubs,
  sent_at timestamptz(3) not null
);
create index on sms_copies (user_id, sent_at);
create index on sms_copies (club_id, sent_at);
