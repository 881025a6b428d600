import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {useNavigation} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TournamentParamList} from '../../navigation/tournament/params';
import {ListRow} from '../ListRow';
import {Sheet} from '../Sheet';
import {CancelTournamentSheet} from './CancelTournamentSheet';

interface TournamentMenuProps {
  isOpen: boolean;
  tournament: TournamentSummary;
  onClose: () => void;
}

export function TournamentMenu({
  isOpen,
  tournament,
  onClose,
}: TournamentMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isEditable = !isTerminalStatus(tournament.status);

  function openForm(params: TournamentParamList['TournamentForm']): void {
    onClose();
    navigation.navigate('TournamentForm', params);
  }

  function confirmCancel(): void {
    onClose();
    setIsConfirmingCancel(true);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={tournament.title} onClose={onClose}>
        <View>
          {isEditable && (
            <ListRow
              icon={Edit2}
              title={t('common.edit')}
              onPress={() => openForm({tournamentId: tournament.id})}
            />
          )}
          <ListRow
            icon={Copy}
            title={t('manage.duplicate')}
            onPress={() => openForm({copyOfId: tournament.id})}
          />
          {isEditable && (
            <ListRow
              icon={CloseCircle}
              title={t('manage.cancel.action')}
              trailing={null}
              isDestructive
              onPress={confirmCancel}
            />
          )}
        </View>
      </Sheet>
      <CancelTournamentSheet
        isOpen={isConfirmingCancel}
        tournament={tournament}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
