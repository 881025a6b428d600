import type {ErrorTable} from '../api/definitions';

export const liveErrors = {
  big_blind_too_small: {
    status: 400,
    en: 'At least the small blind',
    ru: 'Не меньше малого блайнда',
  },
  last_level_without_blinds: {
    status: 400,
    en: 'The structure must end with a level that has blinds',
    ru: 'Структура должна заканчиваться уровнем с блайндами',
  },
  clock_not_set_up: {
    status: 409,
    en: 'Set up the clock first',
    ru: 'Сначала настройте таймер',
  },
  clock_level_changed: {
    status: 409,
    en: 'The level has already changed. Check the clock',
    ru: 'Уровень уже сменился. Проверьте таймер',
  },
  clock_level_unknown: {
    status: 409,
    en: 'The structure has no such level',
    ru: 'В структуре нет такого уровня',
  },
  board_link_unknown: {
    status: 404,
    en: 'This board link is wrong or has been revoked',
    ru: 'Ссылка на табло неверна или отозвана',
  },
  export_before_finish: {
    status: 409,
    en: 'Results can be exported once the tournament is finished',
    ru: 'Результаты можно скачать после завершения турнира',
  },
} satisfies ErrorTable;
