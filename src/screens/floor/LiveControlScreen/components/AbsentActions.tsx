import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import {isWaitlistOpen} from '@finalka/domain/registrations/rules';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {ListRow} from '../../../../components/ListRow';
import {useWalkInCandidates} from '../../../../hooks/useFloor';
import {useFloorContext} from '../../FloorContext';

export function AbsentActions({
  player: {userId},
}: {
  player: FloorPlayer;
}): ReactElement {
  const {t} = useTranslation();
  const {
    floor: {tournament},
    now,
    closeAndRun,
  } = useFloorContext();
  const candidatesQuery = useWalkInCandidates(tournament.id, '');
  const firstCandidate = candidatesQuery.data?.pages[0]?.items[0];
  const releaseHint =
    isWaitlistOpen(tournament, now) && firstCandidate?.waitlistPosition
      ? t('floor.player.releaseToWaitlistHint', {
          name: firstCandidate.displayName,
        })
      : t('floor.player.releaseHint');
  return (
    <>
      <ListRow
        icon={UserRemove}
        isDestructive
        title={t('floor.player.release')}
        subtitle={releaseHint}
        trailing={null}
        onPress={() => closeAndRun({name: 'releaseAbsentPlayer', userId})}
      />
      <Button
        label={t('floor.player.checkIn')}
        onPress={() => closeAndRun({name: 'checkInByName', userId})}
      />
    </>
  );
}
