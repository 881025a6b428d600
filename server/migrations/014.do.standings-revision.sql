-- At most one row. Its value changes with each write to `standings`, in the same transaction.
-- It is random, so that a restored backup never repeats one for other contents.
create table standings_revision (
  is_singleton boolean primary key default true check (is_singleton),
  revision uuid not null default gen_random_uuid()
);

create function renew_standings_revision() returns trigger language plpgsql as $$
begin
  insert into standings_revision default values
  on conflict (is_singleton) do update set revision = excluded.revision;
  return null;
end $$;

create trigger renew_standings_revision after insert or update or delete on standings
for each statement execute function renew_standings_revision();
