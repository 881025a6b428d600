import type {ErrorTable} from '../api/definitions';

export const resultErrors = {
  results_not_final: {
    status: 409,
    en: 'The tournament is not finished',
    ru: 'Турнир не завершён',
  },
  results_voided: {
    status: 409,
    en: 'The results have been voided',
    ru: 'Результаты аннулированы',
  },
  correction_window_closed: {
    status: 403,
    en: 'More than 24 hours have passed: only a moderator can correct the results',
    ru: 'Прошло больше 24 часов: исправить результаты может только модератор',
  },
  correction_player_unknown: {
    status: 400,
    en: 'Player {userId} did not play in this tournament',
    ru: 'Игрока {userId} нет в результатах этого турнира',
  },
  correction_player_repeated: {
    status: 400,
    en: 'Player {userId} is listed twice',
    ru: 'Игрок {userId} указан дважды',
  },
  correction_place_missing: {
    status: 400,
    en: 'Places must be exactly 1 to {playerCount}: nobody has place {place}',
    ru: 'Нужны все места с 1-го по {playerCount}-е: {place}-е никем не занято',
  },
} satisfies ErrorTable;
