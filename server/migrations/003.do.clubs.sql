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
  chat_channel_id uuid not null unique default gen_random_uuid(),
  created_at timestamptz(3) not null
);

-- The club that the user administers.
alter table users add column club_id uuid references clubs;
create index on users (club_id) where club_id is not null;

create table favourites (
  user_id uuid not null references users,
  club_id uuid not null references clubs,
  created_at timestamptz(3) not null,
  primary key (user_id, club_id)
);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  club_id uuid not null references clubs,
  user_id uuid not null references users,
  stars smallint not null check (stars between 1 and 5),
  text text not null check (char_length(text) between 10 and 1000),
  hidden boolean not null default false,
  created_at timestamptz(3) not null,
  unique (user_id, club_id)
);
