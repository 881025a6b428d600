-- A club's charts as last computed. Each change to its results clears them and increments the revision.
create table club_analytics (
  club_id uuid not null,
  unit text not null check (unit in ('week', 'month')),
  revision integer not null,
  -- The zone and the first charted day that `analytics` was computed for.
  time_zone text,
  first_day date,
  analytics jsonb,
  primary key (club_id, unit)
);
