import type {ErrorTable} from '../api/definitions';

export const floorErrors = {
  pass_unknown: {status: 404, en: 'Unknown pass', ru: 'Неизвестный пропуск'},
  pass_wrong_club: {status: 403, en: 'Wrong club', ru: 'Пропуск другого клуба'},
  pass_cancelled: {
    status: 409,
    en: 'Registration cancelled',
    ru: 'Запись отменена',
  },
  already_checked_in: {
    status: 409,
    en: 'Already checked in',
    ru: 'Вход уже отмечен',
  },
  check_in_too_early: {status: 409, en: 'Too early', ru: 'Слишком рано'},
  check_in_closed: {status: 409, en: 'Check-in closed', ru: 'Вход закрыт'},
  walk_in_code_malformed: {
    status: 400,
    en: 'Enter the six digits of the code',
    ru: 'Введите шесть цифр кода',
  },
  walk_in_code_unknown: {
    status: 404,
    en: 'The code is wrong or has expired',
    ru: 'Код неверный или устарел',
  },
  walk_in_codes_limited: {
    status: 429,
    en: 'Too many wrong codes. Try again in 10 minutes',
    ru: 'Слишком много неверных кодов. Повторите через 10 минут',
  },
  walk_in_player_required: {
    status: 400,
    en: 'Give either a code or a player',
    ru: 'Укажите либо код, либо игрока',
  },
  walk_in_code_required: {
    status: 409,
    en: 'This player is new to the club. Ask for the code in their Profile',
    ru: 'Игрок в клубе впервые. Попросите код из профиля',
  },
  player_not_registered: {
    status: 404,
    en: 'This player is not registered for the tournament',
    ru: 'Игрока нет в списке участников',
  },
  player_not_checked_in: {
    status: 409,
    en: '{displayName} is not checked in',
    ru: '{displayName}: вход не отмечен',
  },
  player_eliminated: {
    status: 409,
    en: '{displayName} is already out, in place {place}',
    ru: '{displayName} уже вне игры: {place}-е место',
  },
  place_taken: {
    status: 409,
    en: 'Place {place} is taken by {displayName}',
    ru: '{place}-е место уже занимает {displayName}',
  },
  place_out_of_range: {
    status: 400,
    en: 'The place must be from 1 to {playerCount}',
    ru: 'Место должно быть от 1 до {playerCount}',
  },
  reentry_not_allowed: {
    status: 409,
    en: 'This tournament has no re-entry',
    ru: 'В этом турнире нет ре-энтри',
  },
  reentry_closed: {
    status: 409,
    en: 'Re-entry ended with late registration',
    ru: 'Поздняя регистрация закончилась, ре-энтри больше нет',
  },
  seating_off: {
    status: 409,
    en: 'Set up the tables first',
    ru: 'Сначала откройте столы',
  },
  table_not_open: {
    status: 409,
    en: 'Table {tableNumber} is not open',
    ru: 'Стол {tableNumber} не открыт',
  },
  table_full: {
    status: 409,
    en: 'Table {tableNumber} is full',
    ru: 'За столом {tableNumber} нет свободных мест',
  },
  seat_out_of_range: {
    status: 400,
    en: 'The seat must be from 1 to {tableSize}',
    ru: 'Место за столом должно быть от 1 до {tableSize}',
  },
  seat_taken: {
    status: 409,
    en: 'This seat is taken by {displayName}',
    ru: 'На этом месте сидит {displayName}',
  },
  seats_insufficient: {
    status: 409,
    en: 'Not enough seats. Players: {playerCount}, seats: {seatCount}',
    ru: 'Не хватает мест. Игроков: {playerCount}, мест: {seatCount}',
  },
  finish_without_players: {
    status: 409,
    en: 'Nobody has checked in. Cancel the tournament instead',
    ru: 'В турнире нет игроков. Его можно только отменить',
  },
  finish_without_places: {
    status: 409,
    en: 'Every checked-in player needs a place. Still without one: {playerCount}',
    ru: 'Место нужно каждому игроку. Пока без места: {playerCount}',
  },
  floor_closed: {
    status: 409,
    en: 'The tournament is finished. Change the result with a correction',
    ru: 'Турнир завершён. Теперь можно только исправить результаты',
  },
  undo_unavailable: {
    status: 409,
    en: 'This action cannot be undone',
    ru: 'Это действие нельзя отменить',
  },
  undo_seat_taken: {
    status: 409,
    en: 'Another player has taken this seat, and there is no free one',
    ru: 'Это место уже занял другой игрок, а свободных нет',
  },
  undo_superseded: {
    status: 409,
    en: 'A later action depends on this one. Undo that first',
    ru: 'Сначала отмените более позднее действие, которое зависит от этого',
  },
} satisfies ErrorTable;
