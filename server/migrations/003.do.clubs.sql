create table clubs (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 2 and 60),
  city_id integer not null references cities,
  address_text text not null check (char_length(address_text) between 1 and 200),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  hours text not null check (char_length(hours) between 1 and 200),
  status text not null default 'pending'
    check (status in ('pending', 'verified', 'rejected', 'suspended')),
  -- The moderator's reason for a rejection or a suspension.
  status_reason text check (char_length(status_reason) <= 500),
  requester_id uuid references users,
  -- Visible reviews per number of stars, maintained by the trigger on reviews.
  star_counts integer[] not null default '{0,0,0,0,0}' check (0 <= all (star_counts)),
  chat_channel_id uuid not null unique default gen_random_uuid(),
  created_at timestamptz(3) not null
);
create index on clubs (status, created_at, id);
create index on clubs (city_id, name, id) where status = 'verified';
create index on clubs (requester_id, created_at, id) where requester_id is not null;

-- The club that the user administers.
alter table users add column club_id uuid references clubs;
create index on users (club_id) where club_id is not null;

create table favourites (
  user_id uuid not null references users,
  club_id uuid not null references clubs,
  created_at timestamptz(3) not null,
  primary key (user_id, club_id)
);
create index on favourites (club_id);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  user_id uuid not null references users,
  stars smallint not null check (stars between 1 and 5),
  text text not null check (char_length(text) between 10 and 1000),
  hidden boolean not null default false,
  created_at timestamptz(3) not null,
  edited_at timestamptz(3),
  unique (user_id, club_id)
);
create index on reviews (club_id, created_at, id);

-- Hidden reviews that their authors deleted. The author's next review of the club takes the same
-- id and is hidden too, so a moderator can still restore it from the log.
create table review_tombstones (
  user_id uuid not null references users,
  club_id uuid not null references clubs,
  review_id uuid not null,
  primary key (user_id, club_id)
);

create function update_star_counts() returns trigger
language plpgsql
as $$
begin
  if tg_op <> 'INSERT' and not old.hidden then
    update clubs set star_counts[old.stars] = star_counts[old.stars] - 1 where id = old.club_id;
  end if;
  if tg_op <> 'DELETE' and not new.hidden then
    update clubs set star_counts[new.stars] = star_counts[new.stars] + 1 where id = new.club_id;
  end if;
  return null;
end
$$;

create trigger update_star_counts after insert or update of stars, hidden or delete on reviews
for each row execute function update_star_counts();
