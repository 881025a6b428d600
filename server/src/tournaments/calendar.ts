import {HOUR_MS} from '@finalka/domain/common/duration';
import {
  fillTemplate,
  type Language,
  type LocalizedText,
} from '@finalka/domain/common/language';
import {buildTournamentUrl} from '@finalka/domain/tournaments/links';
import {shiftInstant} from '@finalka/domain/tournaments/times';
import ical, {ICalEventStatus} from 'ical-generator';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {getTournament} from './queries';

/** A tournament has no set end, and a calendar event needs one. */
const PLAY_AFTER_LATE_REGISTRATION_MS = 2 * HOUR_MS;

const BUY_IN_TEXT: LocalizedText = {
  en: 'Buy-in: {buyIn} ₽, paid at the club',
  ru: 'Оргвзнос: {buyIn} ₽, оплата в клубе',
};

export async function renderCalendar(
  {sql, config, clock}: ServerContext,
  tournamentId: string,
  language: Language,
): Promise<string> {
  const tournament = await getTournament(sql, tournamentId);
  const {addressText} = requireRow(
    await sql<
      {addressText: string}[]
    >`select address_text from clubs where id = ${tournament.clubId}`,
  );
  const url = buildTournamentUrl(config.PUBLIC_URL, tournamentId);
  const buyInText = fillTemplate(BUY_IN_TEXT[language], {
    buyIn: tournament.buyIn.toLocaleString(language),
  });

  const calendar = ical({
    prodId: {company: 'Finalka', product: 'Finalka', language},
  });
  calendar.createEvent({
    id: tournamentId,
    stamp: clock.now(),
    lastModified: tournament.updatedAt,
    start: tournament.startAt,
    end: shiftInstant(tournament.lateRegEndAt, PLAY_AFTER_LATE_REGISTRATION_MS),
    summary: tournament.title,
    location: [tournament.clubName, tournament.city, addressText].join(', '),
    description: [tournament.description, buyInText, url]
      .filter(Boolean)
      .join('\n\n'),
    url,
    status:
      tournament.status === 'cancelled'
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
