import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useClub} from '../../hooks/useClubs';
import {useTournament} from '../../hooks/useTournaments';
import type {ScreenProps} from '../../navigation/types';
import {getServerNow} from '../../store/serverClockStore';
import {ClubAdminGate} from './components/ClubAdminGate';
import {TournamentForm} from './components/TournamentForm';
import {
  getBlankValues,
  getCopiedValues,
  toFormValues,
} from './tournamentFormValues';

interface FormLoaderProps {
  title: string;
  clubId: string;
  /** The tournament to edit or to duplicate. */
  sourceId: string | undefined;
  isEditing: boolean;
}

function FormLoader({
  title,
  clubId,
  sourceId,
  isEditing,
}: FormLoaderProps): ReactElement {
  const clubQuery = useClub(clubId);
  const sourceQuery = useTournament(sourceId);
  const source = sourceQuery.data;

  if (source) {
    return (
      <TournamentForm
        title={title}
        timeZone={source.timeZone}
        edited={isEditing ? source : undefined}
        initialValues={
          isEditing
            ? toFormValues(source)
            : getCopiedValues(source, getServerNow())
        }
      />
    );
  }
  if (!sourceId && clubQuery.data) {
    const {timeZone} = clubQuery.data;
    return (
      <TournamentForm
        title={title}
        timeZone={timeZone}
        initialValues={getBlankValues(timeZone, getServerNow())}
      />
    );
  }
  return (
    <Screen title={title}>
      <QueryView<unknown> query={sourceId ? sourceQuery : clubQuery}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function TournamentFormScreen({
  route,
}: ScreenProps<'TournamentForm'>): ReactElement {
  const {t} = useTranslation();
  const {tournamentId, copyOfId} = route.params ?? {};
  const isEditing = tournamentId !== undefined;
  const title = t(
    isEditing ? 'manage.form.editTitle' : 'manage.form.createTitle',
  );
  return (
    <ClubAdminGate title={title}>
      {clubId => (
        <FormLoader
          title={title}
          clubId={clubId}
          sourceId={tournamentId ?? copyOfId}
          isEditing={isEditing}
        />
      )}
    </ClubAdminGate>
  );
}
