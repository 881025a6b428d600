import type {LocalizedText} from '../common/language';
import type {AchievementCode} from './schemas';

export const TOP_RANK_LIMIT = 100;

interface AchievementDefinition {
  title: LocalizedText;
  condition: LocalizedText;
  /** The count that earns it; for `top_100`, the worst rank that does. */
  target: number;
}

export const ACHIEVEMENTS: Record<AchievementCode, AchievementDefinition> = {
  first_check_in: {
    title: {en: 'First check-in', ru: 'Первый визит'},
    condition: {
      en: 'Check in at a tournament',
      ru: 'Отметьтесь на входе в клуб перед турниром',
    },
    target: 1,
  },
  first_win: {
    title: {en: 'First win', ru: 'Первая победа'},
    condition: {en: 'Win a tournament', ru: 'Выиграйте турнир'},
    target: 1,
  },
  ten_tournaments: {
    title: {en: '10 tournaments played', ru: '10 турниров'},
    condition: {en: 'Play 10 tournaments', ru: 'Сыграйте 10 турниров'},
    target: 10,
  },
  five_final_tables: {
    title: {en: '5 final tables', ru: '5 финальных столов'},
    condition: {
      en: 'Reach the final table 5 times',
      ru: 'Пять раз выйдите на финалку',
    },
    target: 5,
  },
  top_100: {
    title: {en: 'Top-100 in a season', ru: 'Топ-100 сезона'},
    condition: {
      en: 'Score points and end a season in the national top 100',
      ru: 'Наберите очки и закончите сезон в первой сотне России',
    },
    target: TOP_RANK_LIMIT,
  },
  five_clubs: {
    title: {en: 'Tournaments played in 5 clubs', ru: 'Турниры в 5 клубах'},
    condition: {
      en: 'Play in 5 different clubs',
      ru: 'Сыграйте в пяти разных клубах',
    },
    target: 5,
  },
};
