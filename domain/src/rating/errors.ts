import type {ErrorTable} from '../api/definitions';

export const ratingErrors = {
  season_not_found: {
    status: 404,
    en: 'Season not found',
    ru: 'Сезон не найден',
  },
  season_ends_before_start: {
    status: 400,
    en: 'A season cannot end before it starts',
    ru: 'Сезон не может закончиться раньше, чем начнётся',
  },
  season_overlaps: {
    status: 409,
    en: 'These dates overlap the season “{name}”',
    ru: 'Даты пересекаются с сезоном «{name}»',
  },
  standing_not_found: {
    status: 404,
    en: 'You have not played in this season yet',
    ru: 'В этом сезоне у вас ещё нет турниров',
  },
} satisfies ErrorTable;
