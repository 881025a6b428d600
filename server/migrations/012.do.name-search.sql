drop index users_name_words_idx;

-- Also splits at the dashes and quotes that phone keyboards substitute, and composes й and ё.
create or replace function extract_name_words(name text) returns tsvector
language sql immutable strict parallel safe
as $$
  select array_to_tsvector(array_remove(regexp_split_to_array(
    translate(lower(normalize(name)), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё', 'абвгдеежзийклмнопрстуфхцчшщъыьэюяе'),
    '[-‐–—\s_.,()"''«»“”„’]+'
  ), ''))
$$;

-- One row per word of a user's name, so that a search by prefix reads one page of the index in order.
create table user_name_words (
  word text collate "C" not null,
  display_name text not null,
  user_id uuid not null,
  name_words tsvector not null,
  primary key (word, display_name, user_id) include (name_words)
);

create function list_user_name_words(user_id uuid, display_name text) returns setof user_name_words
language sql immutable
as $$
  select word, display_name, user_id, name_words
  from extract_name_words(display_name) as name_words, unnest(tsvector_to_array(name_words)) as word
$$;

create function update_user_name_words() returns trigger language plpgsql as $$
begin
  if old.display_name is not null then
    delete from user_name_words
    where word = any(tsvector_to_array(extract_name_words(old.display_name)))
      and display_name = old.display_name and user_id = old.id;
  end if;
  insert into user_name_words select * from list_user_name_words(new.id, new.display_name);
  return null;
end $$;

create trigger update_user_name_words after insert or update of display_name or delete on users
for each row execute function update_user_name_words();

insert into user_name_words select words.* from users, list_user_name_words(id, display_name) as words;

-- A copy from `users`, so that one index lists a club's players by name. Null for a deleted account.
alter table player_statistics
  add column display_name text,
  add column name_words tsvector generated always as (extract_name_words(display_name)) stored;
update player_statistics set display_name = users.display_name from users where users.id = user_id;
drop index player_statistics_club_id_idx;
create index on player_statistics (club_id, display_name, user_id) include (name_words);

create or replace function copy_profile_to_standings() returns trigger language plpgsql as $$
begin
  perform lock_standings();
  update standings set display_name = new.display_name, photo_id = new.photo_id
  where user_id = new.id;
  update player_statistics set display_name = new.display_name where user_id = new.id;
  return null;
end $$;
