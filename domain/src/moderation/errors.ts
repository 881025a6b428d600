import type {ErrorTable} from '../api/definitions';

export const moderationErrors = {
  posting_banned: {
    status: 403,
    en: 'A moderator has banned you from posting',
    ru: 'Модератор запретил вам писать сообщения и отзывы',
  },
  content_not_found: {
    status: 404,
    en: 'This message or review no longer exists',
    ru: 'Этого сообщения или отзыва больше нет',
  },
  cannot_report_self: {
    status: 409,
    en: 'You cannot report yourself',
    ru: 'Нельзя пожаловаться на себя',
  },
  cannot_block_self: {
    status: 409,
    en: 'You cannot block yourself',
    ru: 'Нельзя заблокировать себя',
  },
  cannot_ban_moderator: {
    status: 409,
    en: 'A moderator cannot be banned',
    ru: 'Модератору нельзя запретить писать',
  },
  block_limit_reached: {
    status: 409,
    en: 'You can block at most {max} players',
    ru: 'Можно заблокировать не больше {max} игроков',
  },
} satisfies ErrorTable;
