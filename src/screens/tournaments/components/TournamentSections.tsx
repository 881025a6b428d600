import {isRegistrationOpen} from '@finalka/domain/registrations/rules';
import type {TournamentDetail} from '@finalka/domain/tournaments/schemas';
import {hasStarted, isTerminalStatus} from '@finalka/domain/tournaments/status';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubLinkCard} from '../../../components/clubs/ClubLinkCard';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {LiveSummary} from '../../../components/live/LiveSummary';
import {StaffButtons} from '../../../components/manage/StaffButtons';
import {TournamentMenu} from '../../../components/manage/TournamentMenu';
import {Notice} from '../../../components/Notice';
import {TournamentResults} from '../../../components/rating/TournamentResults';
import {Text} from '../../../components/Text';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {CalendarRow} from './CalendarRow';
import {ParticipantsPreview} from './ParticipantsPreview';
import {ReentryNotice} from './ReentryNotice';
import {TournamentFacts} from './TournamentFacts';

interface TournamentSectionsProps {
  tournament: TournamentDetail;
  now: Date;
}

export function TournamentSections({
  tournament,
  now,
}: TournamentSectionsProps): ReactElement {
  const {t} = useTranslation();
  const {
    clubId,
    status,
    description,
    allowsReentry,
    registeredCount,
    waitlistCount,
  } = tournament;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isStaff = useCurrentUser().data?.clubId === clubId;
  const isActive = !isTerminalStatus(status);

  return (
    <>
      {status === 'cancelled' && (
        <Notice tone="warning" message={t('tournaments.detail.cancelled')} />
      )}
      {isStaff && (
        <View>
          <View className="flex-row items-center gap-2">
            <StaffButtons
              tournament={tournament}
              onOpenMenu={() => setIsMenuOpen(true)}
            />
          </View>
          <TournamentMenu
            isOpen={isMenuOpen}
            tournament={tournament}
            onClose={() => setIsMenuOpen(false)}
          />
        </View>
      )}
      {isActive && <ReentryNotice tournament={tournament} now={now} />}
      {isActive && <LiveSummary tournament={tournament} now={now} />}
      {status === 'finished' && <TournamentResults tournament={tournament} />}
      <TournamentFacts
        tournament={tournament}
        waitlistCount={isRegistrationOpen(tournament, now) ? waitlistCount : 0}
      />
      <ClubLinkCard clubId={clubId} />
      {description !== '' && (
        <Text variant="small" tone="secondary" selectable>
          {description}
        </Text>
      )}
      <ListGroup>
        <ListRow
          icon={Repeat}
          title={t(
            allowsReentry
              ? 'tournaments.detail.reentry'
              : 'tournaments.detail.noReentry',
          )}
          subtitle={t(
            allowsReentry
              ? 'tournaments.detail.reentryHint'
              : 'tournaments.detail.noReentryHint',
          )}
        />
        {isActive && !hasStarted(tournament, now) && (
          <CalendarRow tournamentId={tournament.id} />
        )}
      </ListGroup>
      {isActive && registeredCount > 0 && (
        <ParticipantsPreview tournamentId={tournament.id} />
      )}
    </>
  );
}
