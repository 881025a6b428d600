import type {ClubRequest} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice';
import {CLUB_STATUS_TONES} from './clubStatusTones';

/** Says why a club is not in the catalogue. */
export function ClubStatusNotice({
  club: {status, statusReason},
}: {
  club: ClubRequest;
}): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'verified') {
    return null;
  }
  return (
    <Notice
      tone={CLUB_STATUS_TONES[status]}
      title={t(`clubs.statusNotice.${status}`)}
      message={statusReason ?? t('clubs.statusNotice.notListed')}
    />
  );
}
