import type {ErrorTable} from '../api/definitions';

export const registrationErrors = {
  tournament_full: {
    status: 409,
    en: 'Tournament full',
    ru: 'Свободных мест нет',
  },
  registration_closed: {
    status: 409,
    en: 'Registration closed',
    ru: 'Запись закрыта',
  },
  registration_not_found: {
    status: 404,
    en: 'No registration for this tournament',
    ru: 'Записи на этот турнир нет',
  },
  already_registered: {
    status: 409,
    en: 'You are already registered',
    ru: 'Вы уже записаны',
  },
  cancellation_closed: {
    status: 409,
    en: 'A registration cannot be cancelled after the start',
    ru: 'После начала турнира отменить запись нельзя',
  },
  cancellation_after_elimination: {
    status: 409,
    en: 'You already have a place in this tournament',
    ru: 'Ваш результат в этом турнире уже записан',
  },
  waitlist_closed: {
    status: 409,
    en: 'The waiting list closed at the start. Ask the staff at the club',
    ru: 'Лист ожидания закрылся с началом турнира. Обратитесь к администратору клуба',
  },
  seats_available: {
    status: 409,
    en: 'There is a free seat, so you can register',
    ru: 'Есть свободное место, можно записаться',
  },
} satisfies ErrorTable;
