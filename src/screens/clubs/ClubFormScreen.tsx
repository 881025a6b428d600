import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useClub} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/types';
import {ClubEditor} from './form/ClubEditor';

export function ClubFormScreen({route}: ScreenProps<'ClubForm'>): ReactElement {
  const {t} = useTranslation();
  const {clubId, requestId} = route.params ?? {};
  const existingId = clubId ?? requestId;
  const clubQuery = useClub(existingId);
  const title = t(clubId ? 'clubs.form.editTitle' : 'clubs.form.requestTitle');

  if (existingId && !clubQuery.data) {
    return (
      <Screen title={title}>
        <QueryView query={clubQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ClubEditor
      key={existingId}
      title={title}
      club={clubQuery.data}
      isRequest={!clubId}
    />
  );
}
