import type {User} from '@finalka/domain/account/schemas';
import type {ServerContext} from '../../context';
import type {AlertRow} from '../queries';
import {formatMailCopy, formatSmsCopy} from './formatCopy';
import {releaseSms, reserveSms} from './smsCaps';

/** Returns false when SMS is not configured or a daily cap is reached. */
async function sendSmsCopy(
  context: ServerContext,
  user: User,
  phoneNumber: string,
  alerts: AlertRow[],
): Promise<boolean> {
  const {smsSender, log} = context;
  if (!smsSender) {
    return false;
  }
  const clubIds = [...new Set(alerts.map(({clubId}) => clubId))];
  const reservationId = await reserveSms(context, user.id, clubIds);
  if (reservationId === null) {
    log.warn({userId: user.id, clubIds}, 'SMS copy skipped: daily cap reached');
    return false;
  }
  try {
    await smsSender.send({
      to: phoneNumber,
      text: formatSmsCopy(alerts, user.language),
    });
  } catch (error) {
    await releaseSms(context, reservationId);
    throw error;
  }
  return true;
}

/** Sends `alerts` as one message to the first of the user's contacts that can take it. */
export async function sendCopy(
  context: ServerContext,
  user: User,
  alerts: AlertRow[],
): Promise<void> {
  const {mailer, config} = context;
  const soonestFirst = [...alerts].sort((first, second) =>
    (first.startAt ?? first.createdAt).localeCompare(
      second.startAt ?? second.createdAt,
    ),
  );
  for (const contact of user.contacts) {
    if (contact.includes('@')) {
      return mailer.send({
        to: contact,
        ...formatMailCopy(soonestFirst, user.language, config.PUBLIC_URL),
      });
    }
    if (await sendSmsCopy(context, user, contact, soonestFirst)) {
      return;
    }
  }
}
