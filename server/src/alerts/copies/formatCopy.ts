import {formatAlert} from '@finalka/domain/alerts/text';
import {fillTemplate, type Language} from '@finalka/domain/common/language';
import {truncateText} from '@finalka/domain/common/truncateText';
import {toAlert, type AlertRow} from '../queries';

// An SMS is billed per 67 Cyrillic characters.
const MAX_SMS_ALERT_COUNT = 2;
const MAX_SMS_NAME_LENGTH = 30;

const TEXTS = {
  en: {
    appName: 'Finalka',
    mergedSubject: 'New alerts',
    remainder: '{count} more in the app.',
    footer:
      'You got this e-mail because the app was closed. Choose your alerts in Profile.',
  },
  ru: {
    appName: 'Финалка',
    mergedSubject: 'Новые уведомления',
    remainder: 'Ещё {count} — в приложении.',
    footer:
      'Это письмо пришло, потому что приложение было закрыто. Уведомления можно настроить в профиле.',
  },
};

/** The message is plain text, and nothing that a user typed goes into a header. */
export function formatMailCopy(
  alerts: AlertRow[],
  language: Language,
  publicUrl: string,
): {subject: string; text: string} {
  const {appName, mergedSubject, footer} = TEXTS[language];
  const entries = alerts.map(alert => toAlert(alert, language));
  const titles = [...new Set(entries.map(({title}) => title))];
  return {
    subject: `${appName}: ${titles.length === 1 ? titles[0] : mergedSubject}`,
    text: [
      ...entries.map(({body, path}) => `${body}\n${publicUrl}${path}`),
      footer,
    ].join('\n\n'),
  };
}

export function formatSmsCopy(alerts: AlertRow[], language: Language): string {
  const {appName, remainder} = TEXTS[language];
  const lines = alerts.slice(0, MAX_SMS_ALERT_COUNT).map(alert => {
    const tournamentTitle =
      alert.tournamentTitle &&
      truncateText(alert.tournamentTitle, MAX_SMS_NAME_LENGTH);
    const clubName = truncateText(alert.clubName, MAX_SMS_NAME_LENGTH);
    return formatAlert({...alert, tournamentTitle, clubName}, language).body;
  });
  if (alerts.length > lines.length) {
    lines.push(fillTemplate(remainder, {count: alerts.length - lines.length}));
  }
  return `${appName}: ${lines.join(' ')}`;
}
