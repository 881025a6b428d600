import type {ErrorTable} from '../api/definitions';

export const reviewErrors = {
  review_not_found: {
    status: 404,
    en: 'Review not found',
    ru: 'Отзыв не найден',
  },
  own_club_review: {
    status: 403,
    en: 'Admins cannot review their own club',
    ru: 'Администраторы не могут оценивать свой клуб',
  },
} satisfies ErrorTable;
