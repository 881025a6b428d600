import type {Club, ClubFields} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useClubRequestMutation, useUpdateClub} from '../../../hooks/useClubs';
import type {ScreenProps} from '../../../navigation/types';
import {showToast} from '../../../services/toasts';

interface ClubSaver {
  saveClub: (fields: ClubFields) => void;
  isSaving: boolean;
  isSaved: boolean;
}

/** Makes a request when `club` is undefined; otherwise corrects the request or edits the club. */
export function useSaveClub(
  club: Club | undefined,
  isRequest: boolean,
): ClubSaver {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'ClubForm'>['navigation']>();
  const requestClub = useClubRequestMutation('requestClub');
  const resubmitRequest = useClubRequestMutation('resubmitClubRequest');
  const updateClub = useUpdateClub();
  const mutations = [requestClub, resubmitRequest, updateClub];

  function showRequests(): void {
    showToast({tone: 'success', message: t('clubs.form.requestSent')});
    navigation.popTo('ClubRequests');
  }

  function closeEditor(): void {
    showToast({tone: 'success', message: t('common.saved')});
    navigation.goBack();
  }

  function saveClub(body: ClubFields): void {
    if (!club) {
      requestClub.mutate({body}, {onSuccess: showRequests});
    } else if (isRequest) {
      resubmitRequest.mutate(
        {params: {id: club.id}, body},
        {onSuccess: showRequests},
      );
    } else {
      updateClub.mutate(
        {params: {id: club.id}, body},
        {onSuccess: closeEditor},
      );
    }
  }

  return {
    saveClub,
    isSaving: mutations.some(({isPending}) => isPending),
    isSaved: mutations.some(({isSuccess}) => isSuccess),
  };
}
