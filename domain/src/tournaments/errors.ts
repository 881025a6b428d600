import type {ErrorTable} from '../api/definitions';

export const tournamentErrors = {
  tournament_cancelled: {
    status: 409,
    en: 'Tournament cancelled',
    ru: 'Турнир отменён',
  },
  tournament_finished: {
    status: 409,
    en: 'Tournament finished',
    ru: 'Турнир завершён',
  },
  tournament_already_published: {
    status: 409,
    en: 'This tournament is already published. Edit it from the list of club tournaments',
    ru: 'Этот турнир уже опубликован. Измените его в списке турниров клуба',
  },
  start_in_past: {
    status: 400,
    en: 'The start must be in the future',
    ru: 'Это время уже прошло',
  },
  start_locked: {
    status: 409,
    en: 'The start cannot move after the first elimination',
    ru: 'После первого вылета начало перенести нельзя',
  },
  late_registration_before_start: {
    status: 400,
    en: 'Late registration cannot end before the start',
    ru: 'Поздняя регистрация не может закончиться до начала',
  },
  late_registration_too_long: {
    status: 400,
    en: 'Late registration must end within a week of the start',
    ru: 'Поздняя регистрация не может длиться дольше недели',
  },
  capacity_below_registered: {
    status: 409,
    en: 'Capacity cannot be below the number of registered players ({registeredCount})',
    ru: 'Мест не может быть меньше, чем уже записано игроков ({registeredCount})',
  },
  weekday_required: {
    status: 400,
    en: 'Choose at least one weekday',
    ru: 'Выберите хотя бы один день недели',
  },
  buy_in_range_reversed: {
    status: 400,
    en: 'Below the minimum',
    ru: 'Меньше, чем «от»',
  },
} satisfies ErrorTable;
