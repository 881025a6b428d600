-- An alert is about either a tournament or a club. A withdrawn request deletes its club.
alter table alerts
  add column club_id uuid references clubs on delete cascade,
  alter column tournament_id drop not null,
  alter column start_at drop not null,
  drop constraint alerts_kind_check,
  add constraint alerts_kind_check check (
    case
      when club_id is null then num_nulls(tournament_id, start_at) = 0 and kind in (
        'start', 'time_change', 'cancelled', 'final_table',
        'promoted', 'waitlisted', 'walk_in', 'released', 'seat_change', 'result_corrected'
      )
      else num_nonnulls(tournament_id, start_at) = 0 and kind in (
        'club_approved', 'club_rejected', 'club_suspended', 'club_restored', 'admin_assigned'
      )
    end
  );
create index on alerts (club_id) where club_id is not null;

-- A copy about a withdrawn request still counts for its player.
alter table sms_copies
  alter column club_id drop not null,
  drop constraint sms_copies_club_id_fkey,
  add foreign key (club_id) references clubs on delete set null;
