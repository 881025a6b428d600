import {useNavigation} from '@react-navigation/native';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import People from 'iconsax-react-nativejs/dist/esm/People';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../../components/ListRow';
import {useFloorContext} from '../../FloorContext';
import {LateRegistrationRow} from './LateRegistrationRow';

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
  const {floor, openSheet, closeSheet, openTournamentForm} = useFloorContext();
  const {tournament, seating, players} = floor;
  return (
    <View>
      <ListRow
        icon={UserAdd}
        title={t('floor.door.title')}
        subtitle={t('floor.door.subtitle')}
        onPress={() => openSheet({name: 'byName'})}
      />
      <LateRegistrationRow />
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
      <ListRow
        icon={Edit2}
        title={t('manage.form.editTitle')}
        subtitle={t('floor.editHint')}
        onPress={openTournamentForm}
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
