-- A sender holds this row's lock until it commits, so sequences are gapless and in commit order.
create table chat_channels (
  id uuid primary key references clubs (chat_channel_id),
  last_sequence integer not null
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  channel_id uuid not null references chat_channels,
  sequence integer not null check (sequence >= 1),
  sender_id uuid not null references users,
  -- The sender's idempotency key.
  client_id text collate "C",
  text text not null check (char_length(text) <= 1000),
  state text not null default 'visible' check (state in ('visible', 'hidden', 'deleted')),
  -- Incremented with each change of state.
  revision integer not null default 0,
  sent_at timestamptz(3) not null,
  check ((text = '') = (state = 'deleted')),
  unique (channel_id, sequence)
);
create unique index on messages (sender_id, client_id) where client_id is not null;
create index on messages (sender_id, sent_at);

create table chat_read_marks (
  user_id uuid not null references users,
  channel_id uuid not null references chat_channels,
  sequence integer not null,
  primary key (user_id, channel_id)
);
