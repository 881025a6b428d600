import type {ErrorTable} from '../api/definitions';

export const commonErrors = {
  invalid_input: {
    status: 400,
    en: '{field}: {message}',
    ru: '{field}: {message}',
  },
  malformed_request: {
    status: 400,
    en: 'The request is malformed',
    ru: 'Запрос составлен неверно',
  },
  malformed_json: {
    status: 400,
    en: 'The body is not valid JSON',
    ru: 'Тело запроса не является JSON',
  },
  invalid_cursor: {
    status: 400,
    en: 'The page cursor is not valid',
    ru: 'Неверный курсор страницы',
  },
  unauthorized: {
    status: 401,
    en: 'Sign in to continue',
    ru: 'Войдите, чтобы продолжить',
  },
  forbidden: {
    status: 403,
    en: 'You do not have the rights for this',
    ru: 'Для этого у вас нет прав',
  },
  profile_required: {
    status: 403,
    en: 'Finish setting up your profile first',
    ru: 'Сначала заполните профиль',
  },
  not_found: {status: 404, en: 'Not found', ru: 'Ничего не найдено'},
  user_not_found: {status: 404, en: 'Player not found', ru: 'Игрок не найден'},
  club_not_found: {status: 404, en: 'Club not found', ru: 'Клуб не найден'},
  tournament_not_found: {
    status: 404,
    en: 'Tournament not found',
    ru: 'Турнир не найден',
  },
  city_unknown: {
    status: 400,
    en: 'Choose a city from the list',
    ru: 'Выберите город из списка',
  },
  body_too_large: {
    status: 413,
    en: 'The request is too large',
    ru: 'Запрос слишком большой',
  },
  unsupported_media_type: {
    status: 415,
    en: 'Send the body as application/json',
    ru: 'Отправьте тело запроса как application/json',
  },
  rate_limited: {
    status: 429,
    en: 'Too many requests. Try again shortly',
    ru: 'Слишком много запросов. Повторите чуть позже',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on the server. Try again',
    ru: 'На сервере что-то пошло не так. Попробуйте ещё раз',
  },
  service_unavailable: {
    status: 503,
    en: 'The server is busy. Try again shortly',
    ru: 'Сервер занят. Повторите чуть позже',
  },

  value_required: {
    status: 400,
    en: 'Fill in this field',
    ru: 'Заполните это поле',
  },
  value_invalid: {
    status: 400,
    en: 'This value is not allowed',
    ru: 'Недопустимое значение',
  },
  type_invalid: {
    status: 400,
    en: 'Expected {expected}',
    ru: 'Ожидается {expected}',
  },
  number_required: {status: 400, en: 'Enter a number', ru: 'Введите число'},
  integer_required: {
    status: 400,
    en: 'Enter a whole number',
    ru: 'Введите целое число',
  },
  number_too_small: {status: 400, en: 'At least {min}', ru: 'Не меньше {min}'},
  number_too_large: {status: 400, en: 'At most {max}', ru: 'Не больше {max}'},
  text_too_short: {
    status: 400,
    en: 'At least {min} characters',
    ru: 'Не короче {min} символов',
  },
  text_too_long: {
    status: 400,
    en: 'At most {max} characters',
    ru: 'Не длиннее {max} символов',
  },
  text_has_control_characters: {
    status: 400,
    en: 'Remove the invisible control characters',
    ru: 'Уберите невидимые служебные символы',
  },
  year_out_of_range: {
    status: 400,
    en: 'The year must be from 2000 to 2099',
    ru: 'Год должен быть от 2000 до 2099',
  },
} satisfies ErrorTable;
