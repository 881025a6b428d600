import type {
  TournamentDetail,
  TournamentFields,
} from '@finalka/domain/tournaments/schemas';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../../../hooks/useApi';
import {useTournamentMutation} from '../../../hooks/useTournaments';
import type {RequestError} from '../../../services/ApiClient';
import {showToast} from '../../../services/toasts';
import {createRequestId} from '../../../utils/createRequestId';
import {
  pickChangedFields,
  type TournamentFormOutput,
  type TournamentFormState,
} from '../tournamentFormValues';

const FIELD_BY_ERROR_CODE: Partial<
  Record<RequestError['code'], keyof TournamentFields>
> = {
  start_in_past: 'startAt',
  start_locked: 'startAt',
  late_registration_before_start: 'lateRegEndAt',
  late_registration_too_long: 'lateRegEndAt',
  capacity_below_registered: 'capacity',
};

interface TournamentSave {
  saveTournament: (values: TournamentFormOutput) => void;
  isPending: boolean;
  isSuccess: boolean;
}

/** Publishes a new tournament, or updates `edited`, then leaves the form. */
export function useSaveTournament(
  form: TournamentFormState,
  edited: TournamentDetail | undefined,
): TournamentSave {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [idempotencyKey] = useState(createRequestId);

  function showError(error: RequestError): void {
    const fieldName = FIELD_BY_ERROR_CODE[error.code];
    if (fieldName) {
      form.setError(fieldName, {message: error.message});
    }
    // The field can be scrolled out of view, so the toast is shown either way.
    showErrorToast(error);
  }

  const creation = useTournamentMutation('createTournament', showError);
  const update = useTournamentMutation('updateTournament', showError);

  function saveTournament({
    repeat,
    includesFollowing,
    ...fields
  }: TournamentFormOutput): void {
    if (edited) {
      const scope = includesFollowing ? 'following' : 'single';
      update.mutate(
        {
          params: {id: edited.id},
          body: {...pickChangedFields(fields, edited), scope},
        },
        {
          onSuccess() {
            showToast({tone: 'success', message: t('common.saved')});
            navigation.goBack();
          },
        },
      );
    } else {
      creation.mutate(
        {body: {...fields, repeat: repeat ?? undefined, idempotencyKey}},
        {
          onSuccess({seriesId}) {
            showToast({
              tone: 'success',
              message: t(
                seriesId
                  ? 'manage.form.publishedSeries'
                  : 'manage.form.published',
              ),
            });
            navigation.dispatch(StackActions.popTo('ClubTournaments'));
          },
        },
      );
    }
  }

  const {isPending, isSuccess} = edited ? update : creation;
  return {saveTournament, isPending, isSuccess};
}
