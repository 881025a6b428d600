import {holdsSeat} from '@finalka/domain/registrations/rules';
import {isOnSchedule} from '@finalka/domain/tournaments/status';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {invalidateRoutes} from '../../hooks/useApi';
import {usePass} from '../../hooks/usePasses';
import {useServerNow} from '../../hooks/useServerNow';
import {
  useCachedTournamentSummary,
  useTournament,
} from '../../hooks/useTournaments';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/joinDetails';
import {RegistrationActions} from './components/RegistrationActions';
import {ShareButton} from './components/ShareButton';
import {TournamentFacts} from './components/TournamentFacts';
import {TournamentHeading} from './components/TournamentHeading';
import {TournamentSections} from './components/TournamentSections';

const SCREEN_ROUTES = [
  'getTournament',
  'listParticipants',
  'listMyPasses',
] as const;

export function TournamentDetailScreen({
  route,
}: ScreenProps<'TournamentDetail'>): ReactElement {
  const {tournamentId} = route.params;
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const now = useServerNow();
  const detailQuery = useTournament(tournamentId);
  const cachedSummary = useCachedTournamentSummary(tournamentId);
  const hasPass = usePass(tournamentId) !== undefined;
  useTournamentUpdates(tournamentId, SCREEN_ROUTES);

  const detail = detailQuery.data;
  const tournament = detail ?? cachedSummary;
  const isActive = tournament !== undefined && isOnSchedule(tournament, now);
  const isRegistered =
    isActive && (hasPass || holdsSeat(detail?.registrationState));

  return (
    <Screen
      title={t('tournaments.detail.title')}
      hasGlow
      headerRight={tournament && <ShareButton tournament={tournament} />}
      onRefresh={() => invalidateRoutes(queryClient, SCREEN_ROUTES)}
      footer={
        isActive && (
          <RegistrationActions
            tournament={tournament}
            now={now}
            isRegistered={isRegistered}
            waitlistPosition={detail?.waitlistPosition ?? null}
          />
        )
      }>
      {tournament && (
        <TournamentHeading
          tournament={tournament}
          now={now}
          isRegistered={isRegistered}
          seasonName={detail?.seasonName}
        />
      )}
      {!detail && cachedSummary && (
        <>
          <Text variant="smallStrong">
            {joinDetails([cachedSummary.clubName, cachedSummary.city])}
          </Text>
          <TournamentFacts tournament={cachedSummary} />
        </>
      )}
      <QueryView query={detailQuery}>
        {loaded => <TournamentSections tournament={loaded} now={now} />}
      </QueryView>
    </Screen>
  );
}
