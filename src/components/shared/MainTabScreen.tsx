import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {AlertBell} from '../alerts/AlertBell';
import {TabScreen} from '../TabScreen';
import {PersonAvatar} from './PersonAvatar';

/** A tab's frame, with the inbox bell and the user's avatar in the header. */
export function MainTabScreen(
  props: Omit<ComponentProps<typeof TabScreen>, 'headerRight'>,
): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser().data;

  return (
    <TabScreen
      {...props}
      headerRight={
        <>
          <AlertBell />
          <Pressable
            role="button"

            className="rounded-full active:opacity-70"
            onPress={() => navigation.navigate('Tabs', {screen: 'Profile'})}>
            {/* A label on the button itself would have to contain the visible initials. */}
            <View role="img" aria-label={t('common.openProfile')}>
              <PersonAvatar person={user} size={44} hasRing />
            </View>
          </Pressable>
        </>
      }
    />
  );
}
