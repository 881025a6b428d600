create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null before profile setup and after deletion.
  display_name text check (char_length(display_name) between 2 and 30),
  city_id integer references cities,
  photo_id uuid,
  language text not null default 'ru' check (language in ('ru', 'en')),
  notify_start boolean not null default true,
  notify_time_change boolean not null default true,
  notify_final_table boolean not null default true,
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  check ((display_name is null) = (city_id is null))
);

-- An E.164 phone number or a lower-case e-mail address, proved by a code.
create table contacts (
  contact text primary key,
  user_id uuid not null references users,
  verified_at timestamptz(3) not null
);
create index on contacts (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- The generation of the newest refresh token that has been used.
  used_generation integer not null default 0,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);
create index on sessions (expires_at);
create index on sessions (user_id);
