-- A tournament without a row here is played without the clock.
create table tournament_clocks (
  tournament_id uuid primary key references tournaments,
  structure jsonb not null,
  -- Written by staff actions only. Each device derives the current level and time from it.
  anchor jsonb not null
);

-- A club's own version of a built-in preset.
create table clock_presets (
  club_id uuid not null references clubs,
  code text not null check (code in ('turbo', 'standard', 'deep')),
  structure jsonb not null,
  primary key (club_id, code)
);

create table board_links (
  tournament_id uuid primary key references tournaments,
  token text collate "C" not null unique
);
