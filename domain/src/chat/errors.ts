import type {ErrorTable} from '../api/definitions';

export const chatErrors = {
  channel_not_found: {status: 404, en: 'Chat not found', ru: 'Чат не найден'},
  chat_membership_required: {
    status: 403,
    en: 'Only those who have favourited the club or played there can write',
    ru: 'Писать могут те, кто добавил клуб в любимые или играл в нём',
  },
  message_rate_limited: {
    status: 429,
    en: 'Too many messages. Wait a minute',
    ru: 'Слишком много сообщений. Подождите минуту',
  },
  frame_malformed: {
    status: 400,
    en: 'A frame must be JSON text',
    ru: 'Кадр должен быть текстом в формате JSON',
  },
  frame_too_large: {
    status: 413,
    en: 'A frame may hold at most {maxBytes} bytes',
    ru: 'Кадр не может быть больше {maxBytes} байт',
  },
} satisfies ErrorTable;
