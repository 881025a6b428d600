import {useNavigation} from '@react-navigation/native';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';

const LINKS = [
  {screen: 'ClubsQueue', icon: Verify},
  {screen: 'Reports', icon: Flag},
  {screen: 'Seasons', icon: CalendarTick},
  {screen: 'UserSearch', icon: UserSearch},
  {screen: 'ModerationLog', icon: ClipboardText},
] as const;

export function ModeratorLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('profile.moderation')} />
      <ListGroup>
        {LINKS.map(({screen, icon}) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`profile.links.${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
    </>
  );
}
