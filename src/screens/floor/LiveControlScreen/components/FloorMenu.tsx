import {useNavigation} from '@react-navigation/native';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import People from 'iconsax-react-nativejs/dist/esm/People';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../../components/ListRow';
import {useServerNow} from '../../../../hooks/useServerNow';
import {useFloorContext} from '../../FloorContext';
import {describeDoor} from '../../floorText';

export function LogLinkRow({
  tournamentId,
  onLeave,
}: {
  tournamentId: string;
  onLeave?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={DocumentText}
      title={t('floor.log.title')}
      subtitle={t('floor.log.subtitle')}
      onPress={() => {
        onLeave?.();
        navigation.navigate('FloorLog', {tournamentId});
      }}
    />
  );
}

export function FloorMenu(): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  const {floor, openSheet, closeSheet} = useFloorContext();
  const {tournament, seating, players} = floor;
  return (
    <View>
      <ListRow
        icon={UserAdd}
        title={t('floor.door.title')}
        subtitle={t('floor.door.subtitle')}
        onPress={() => openSheet({name: 'byName'})}
      />
      <ListRow
        icon={Clock}
        title={t('floor.late.title')}
        subtitle={describeDoor(tournament, now)}
        onPress={() => openSheet({name: 'lateRegistration'})}
      />
      <ListRow
        icon={Category}
        title={t('floor.tables.formTitle')}
        subtitle={
          seating
            ? t('floor.tables.summary', {
                count: seating.openTables.length,
                tableSize: seating.tableSize,
              })
            : t('floor.tables.none')
        }
        onPress={() => openSheet({name: 'tables'})}
      />
      <ListRow
        icon={People}
        title={t('floor.finalTable.title')}
        subtitle={t('floor.finalTable.marked', {
          playerCount: players.filter(player => player.finalTable).length,
        })}
        onPress={() => openSheet({name: 'finalTable'})}
      />
      <LogLinkRow tournamentId={tournament.id} onLeave={closeSheet} />
      <ListRow
        icon={Cup}
        title={t('floor.finish.title')}
        subtitle={t('floor.finish.subtitle')}
        onPress={() => openSheet({name: 'finish'})}
      />
    </View>
  );
}
