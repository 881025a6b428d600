import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

export function ClubAdminLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Buildings}
        title={t('profile.links.ClubTournaments')}
        onPress={() => navigation.navigate('ClubTournaments')}
      />
      <ListRow
        icon={Scan}
        title={t('profile.links.Scanner')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </ListGroup>
  );
}
