import type {ClubRequest} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../Notice';

const STATUS_TONES = {
  pending: 'violet',
  rejected: 'error',
  suspended: 'warning',
} as const;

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
      tone={STATUS_TONES[status]}
      title={t(`clubs.statusNotice.${status}`)}
      message={statusReason ?? t('clubs.statusNotice.notListed')}
    />
  );
}
