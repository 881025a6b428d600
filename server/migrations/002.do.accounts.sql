-- A photo never changes: a new picture gets a new id.
create table photos (
  id uuid primary key default gen_random_uuid(),
  jpeg bytea not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null before profile setup and after deletion.
  display_name text check (char_length(display_name) between 2 and 30),
  city_id integer references cities,
  photo_id uuid references photos on delete set null,
  language text not null default 'ru' check (language in ('ru', 'en')),
  notify_start boolean not null default true,
  notify_time_change boolean not null default true,
  notify_final_table boolean not null default true,
  created_at timestamptz(3) not null,
  rules_accepted_at timestamptz(3),
  data_consent_at timestamptz(3),
  deleted_at timestamptz(3),
  -- The home city at deletion, in whose table the anonymous standings stay.
  former_city_id integer references cities,
  check ((display_name is null) = (city_id is null))
);
create index on users (photo_id) where photo_id is not null;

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

-- Every code of the last day, which the rate limits count. Only a contact's newest code is valid.
-- The contact, the client's address and the code are stored as keyed hashes.
create table verification_codes (
  id bigint primary key generated always as identity,
  contact_hash text not null,
  address_hash text not null,
  code_hash text not null,
  is_sms boolean not null,
  state text not null default 'sent' check (state in ('sent', 'used', 'undelivered')),
  failure_count smallint not null default 0,
  created_at timestamptz(3) not null
);
create index on verification_codes (contact_hash, id);
create index on verification_codes (address_hash, created_at);
create index on verification_codes (created_at) where is_sms;
