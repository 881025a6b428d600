import type {ErrorTable} from '../api/definitions';

export const authErrors = {
  contact_invalid: {
    status: 400,
    en: 'Check the phone number or e-mail',
    ru: 'Проверьте номер телефона или почту',
  },
  email_invalid: {
    status: 400,
    en: 'Enter an e-mail such as name@example.ru',
    ru: 'Введите почту в виде name@example.ru',
  },
  email_domain_not_allowed: {
    status: 400,
    en: 'Use an e-mail in one of these domains: {domains}',
    ru: 'Нужна почта в одном из этих доменов: {domains}',
  },
  sms_unavailable: {
    status: 400,
    en: 'Sign-in by SMS is not available. Use an e-mail',
    ru: 'Вход по SMS недоступен. Укажите почту',
  },
  phone_not_mobile: {
    status: 400,
    en: 'Enter a mobile number',
    ru: 'Нужен номер мобильного телефона',
  },
  phone_country_not_allowed: {
    status: 400,
    en: 'We do not send SMS to this country. Use an e-mail',
    ru: 'В эту страну мы не отправляем SMS. Укажите почту',
  },
  code_already_sent: {
    status: 429,
    en: 'A code has been sent. You can request another in {resendAfterSeconds} s',
    ru: 'Код уже отправлен. Новый можно запросить через {resendAfterSeconds} с',
  },
  code_limit_reached: {
    status: 429,
    en: 'Too many codes requested. Try again in an hour',
    ru: 'Слишком много запросов кода. Повторите через час',
  },
  sms_limit_reached: {
    status: 429,
    en: 'The daily SMS limit is reached. Use an e-mail or try tomorrow',
    ru: 'Суточный лимит SMS исчерпан. Укажите почту или повторите завтра',
  },
  code_not_sent: {
    status: 503,
    en: 'The code could not be sent. Check what you entered and try again',
    ru: 'Не удалось отправить код. Проверьте данные и повторите',
  },
  code_incomplete: {
    status: 400,
    en: 'Enter all six digits',
    ru: 'Введите все шесть цифр',
  },
  code_wrong: {
    status: 400,
    en: 'Wrong code. Tries left: {triesLeft}',
    ru: 'Неверный код. Осталось попыток: {triesLeft}',
  },
  code_expired: {
    status: 400,
    en: 'The code has expired. Request a new one',
    ru: 'Код устарел. Запросите новый',
  },
  code_tries_exhausted: {
    status: 429,
    en: 'Too many wrong tries. Request a new code',
    ru: 'Попытки закончились. Запросите новый код',
  },
  contact_locked: {
    status: 429,
    en: 'Too many wrong codes. Try again in 24 hours',
    ru: 'Слишком много неверных кодов. Повторите через сутки',
  },
} satisfies ErrorTable;
