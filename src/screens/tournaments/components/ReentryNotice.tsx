import {isReentryOpen} from '@finalka/domain/floor/places';
import {isEliminated} from '@finalka/domain/registrations/rules';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {usePass} from '../../../hooks/usePasses';
import {formatZonedTime} from '../../../utils/format';

interface ReentryNoticeProps {
  tournament: Tournament;
  now: Date;
}

export function ReentryNotice({
  tournament,
  now,
}: ReentryNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const pass = usePass(tournament.id);
  if (!pass || !isEliminated(pass) || !isReentryOpen(tournament, now)) {
    return null;
  }
  return (
    <Notice
      icon={Repeat}
      message={t('tournaments.detail.reentryOffer', {
        time: formatZonedTime(tournament.lateRegEndAt, tournament.timeZone),
      })}
    />
  );
}
