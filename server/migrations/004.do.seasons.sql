create table seasons (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 40),
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  constraint seasons_do_not_overlap
    exclude using gist (daterange(start_date, end_date, '[]') with &&)
);
