import {formatZoneName, toClubTime} from '../common/clubTime';
import {fillTemplate, type Language} from '../common/language';
import type {AlertKind} from './schemas';

export interface AlertText {
  title: string;
  body: string;
}

export interface AlertFacts {
  kind: AlertKind;
  clubName: string;
  timeZone: string;
  /** Null, like `startAt`, in an alert about a club. */
  tournamentTitle: string | null;
  startAt: string | null;
  tableNumber?: number | null;
  seatNumber?: number | null;
}

// The start alert names the clock time, because an inexact alarm can fire late.
const TEMPLATES: Record<AlertKind, Record<Language, AlertText>> = {
  start: {
    en: {
      title: 'Starting soon',
      body: '{tournament} at {club} starts at {time}.',
    },
    ru: {
      title: 'Скоро начало',
      body: '{tournament} в клубе {club} начнётся в {time}.',
    },
  },
  time_change: {
    en: {
      title: 'Start time changed',
      body: '{tournament} now starts on {day} at {time}.',
    },
    ru: {
      title: 'Турнир перенесён',
      body: '{tournament} теперь начнётся {day} в {time}.',
    },
  },
  cancelled: {
    en: {
      title: 'Tournament cancelled',
      body: '{tournament} on {day} at {time} will not take place.',
    },
    ru: {
      title: 'Турнир отменён',
      body: 'Турнир {tournament} {day} в {time} не состоится.',
    },
  },
  final_table: {
    en: {
      title: 'Final table',
      body: 'You are at the final table of {tournament}.',
    },
    ru: {
      title: 'Финальный стол',
      body: 'Вы за финальным столом турнира {tournament}.',
    },
  },
  promoted: {
    en: {
      title: 'A seat opened up',
      body: 'You are now registered for {tournament} on {day} at {time}.',
    },
    ru: {
      title: 'Место освободилось',
      body: 'Вы записаны на турнир {tournament} {day} в {time}.',
    },
  },
  waitlisted: {
    en: {
      title: 'Back on the waiting list',
      body: 'The seat in {tournament} was released by mistake, so your pass is no longer valid. You keep your position in line.',
    },
    ru: {
      title: 'Вы снова в листе ожидания',
      body: 'Место в турнире {tournament} освободили по ошибке, пропуск больше не действует. Ваша очередь сохранилась.',
    },
  },
  walk_in: {
    en: {
      title: 'Checked in by the club',
      body: '{club} registered you for {tournament} and checked you in.',
    },
    ru: {
      title: 'Вы в турнире',
      body: 'Клуб {club} записал вас на турнир {tournament} и отметил на входе.',
    },
  },
  released: {
    en: {
      title: 'Seat released',
      body: '{club} released your seat in {tournament}. Your pass is no longer valid.',
    },
    ru: {
      title: 'Клуб отменил запись',
      body: 'Клуб {club} освободил ваше место в турнире {tournament}. Пропуск больше не действует.',
    },
  },
  seat_change: {
    en: {
      title: 'New seat',
      body: 'Move to table {table}, seat {seat} in {tournament}.',
    },
    ru: {
      title: 'Пересадка',
      body: 'Пересядьте за стол {table}, место {seat}. Турнир {tournament}.',
    },
  },
  result_corrected: {
    en: {
      title: 'Results changed',
      body: 'The results of {tournament} on {day} have changed. Check your place and points.',
    },
    ru: {
      title: 'Результаты изменены',
      body: 'Результаты турнира {tournament} за {day} изменились. Проверьте своё место и очки.',
    },
  },
  club_approved: {
    en: {
      title: 'Club request approved',
      body: '{club} is verified and listed in the catalogue.',
    },
    ru: {
      title: 'Заявка одобрена',
      body: 'Клуб {club} прошёл проверку и появился в каталоге.',
    },
  },
  club_rejected: {
    en: {
      title: 'Club request rejected',
      body: '{club} was not approved. Read the reason, correct the request and send it again.',
    },
    ru: {
      title: 'Заявка отклонена',
      body: 'Клуб {club} не прошёл проверку. Посмотрите причину, исправьте заявку и отправьте её снова.',
    },
  },
  club_suspended: {
    en: {
      title: 'Club suspended',
      body: 'A moderator suspended {club}. The reason is on the club’s page.',
    },
    ru: {
      title: 'Клуб приостановлен',
      body: 'Работа клуба {club} приостановлена модератором. Причина указана на странице клуба.',
    },
  },
  club_restored: {
    en: {
      title: 'Club restored',
      body: '{club} is listed again and can publish tournaments.',
    },
    ru: {
      title: 'Клуб восстановлен',
      body: 'Клуб {club} вернулся в каталог и снова может публиковать турниры.',
    },
  },
  admin_assigned: {
    en: {
      title: 'You are a club admin',
      body: 'You can now publish and run the tournaments of {club}.',
    },
    ru: {
      title: 'Вы администратор клуба',
      body: 'Теперь вы можете публиковать и вести турниры клуба {club}.',
    },
  },
};

const DAY_OPTIONS = {day: 'numeric', month: 'long', timeZone: 'UTC'} as const;
const DAY_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', DAY_OPTIONS),
  ru: new Intl.DateTimeFormat('ru-RU', DAY_OPTIONS),
};

function quoteName(name: string, language: Language): string {
  if (/^[«"“].*[»"”]$/.test(name)) {
    return name;
  }
  return language === 'ru' ? `«${name}»` : `“${name}”`;
}

/** The zone is always named, because the text is written without knowing the reader's. */
function formatStart(
  startAt: string,
  timeZone: string,
  language: Language,
): {day: string; time: string} {
  const {day, time} = toClubTime(startAt, timeZone);
  return {
    day: DAY_FORMATS[language].format(new Date(day)),
    time: `${time} ${formatZoneName(startAt, timeZone, language)}`,
  };
}

export function formatAlert(facts: AlertFacts, language: Language): AlertText {
  const {title, body} = TEMPLATES[facts.kind][language];
  const {tournamentTitle, startAt, timeZone} = facts;
  return {
    title,
    body: fillTemplate(body, {
      ...(startAt && formatStart(startAt, timeZone, language)),
      tournament: tournamentTitle && quoteName(tournamentTitle, language),
      club: quoteName(facts.clubName, language),
      table: facts.tableNumber,
      seat: facts.seatNumber,
    }),
  };
}
