import Timer from 'iconsax-react-nativejs/dist/esm/Timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../../components/Card';
import {ListRow} from '../../../../components/ListRow';
import {useTournament} from '../../../../hooks/useTournaments';
import {useTournamentUpdates} from '../../../../hooks/useTournamentUpdates';
import {useFloorContext} from '../../FloorContext';

export function WaitlistLink(): ReactElement | null {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  useTournamentUpdates(floor.tournament.id, ['getTournament']);
  const waitlistCount = useTournament(floor.tournament.id).data?.waitlistCount;
  if (!waitlistCount) {
    return null;
  }
  return (
    <Card className="mt-3 py-1">
      <ListRow
        icon={Timer}
        title={t('floor.door.waitlistCount', {waitlistCount})}
        subtitle={t('floor.door.waitlistHint')}
        onPress={() => openSheet({name: 'waitlist'})}
      />
    </Card>
  );
}
