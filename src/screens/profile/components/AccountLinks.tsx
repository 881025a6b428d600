import {useNavigation} from '@react-navigation/native';
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import Personalcard from 'iconsax-react-nativejs/dist/esm/Personalcard';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useUserId} from '../../../store/sessionStore';
import {CopyRow} from './CopyRow';

export function AccountLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  return (
    <ListGroup>
      <ListRow
        icon={Setting2}
        title={t('profile.settings')}
        subtitle={t('profile.settingsHint')}
        onPress={() => navigation.navigate('Settings')}
      />
      <ListRow
        icon={AddSquare}
        title={t('profile.links.ClubRequests')}
        subtitle={t('profile.clubRequestsHint')}
        onPress={() => navigation.navigate('ClubRequests')}
      />
      <ListRow
        icon={UserRemove}
        title={t('profile.links.BlockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {userId !== undefined && (
        <CopyRow
          icon={Personalcard}
          title={t('profile.userId')}
          value={userId}
        />
      )}
    </ListGroup>
  );
}
