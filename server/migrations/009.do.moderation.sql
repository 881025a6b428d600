alter table users add column banned_at timestamptz(3);
create index on users (display_name, id) where banned_at is not null;

-- The words of a name, with letter case and ё folded. Cyrillic is mapped explicitly, because
-- lower() and the text search parsers ignore it in a database that has the C locale.
create function extract_name_words(name text) returns tsvector
language sql immutable strict parallel safe
as $$
  select array_to_tsvector(array_remove(regexp_split_to_array(
    translate(lower(name), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё', 'абвгдеежзийклмнопрстуфхцчшщъыьэюяе'),
    '[-\s_.,()"''«»]+'
  ), ''))
$$;
create index users_name_words_idx on users using gin (extract_name_words(display_name));

create table blocks (
  user_id uuid not null references users,
  blocked_user_id uuid not null references users check (blocked_user_id <> user_id),
  created_at timestamptz(3) not null,
  primary key (user_id, blocked_user_id)
);
create index on blocks (blocked_user_id);

-- One entry of the moderators' queue: all reports of one message or review, whose id it shares.
create table report_cases (
  id uuid primary key generated always as (coalesce(message_id, review_id)) stored,
  message_id uuid unique references messages on delete cascade,
  review_id uuid unique references reviews on delete cascade,
  author_id uuid not null references users,
  club_id uuid not null references clubs,
  status text not null check (status in ('open', 'resolved')),
  status_changed_at timestamptz(3) not null,
  check (num_nonnulls(message_id, review_id) = 1)
);
create index on report_cases (status, status_changed_at, id);
create index on report_cases (author_id);

create table reports (
  case_id uuid not null references report_cases on delete cascade,
  reporter_id uuid not null references users,
  reason text not null check (reason in ('abuse', 'spam', 'gambling', 'other')),
  primary key (case_id, reporter_id)
);
create index on reports (reporter_id);

create table moderator_actions (
  id integer primary key generated always as identity,
  moderator_id uuid not null references users,
  action text not null,
  -- A club, user, season, tournament, message or review, according to the action.
  target_id uuid not null,
  note text,
  created_at timestamptz(3) not null
);
create index on moderator_actions (target_id);
create index on moderator_actions (moderator_id);
