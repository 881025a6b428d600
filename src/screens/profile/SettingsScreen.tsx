import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {AppearanceSettings} from './components/AppearanceSettings';
import {ContactSettings} from './components/ContactSettings';
import {ServiceLinks} from './components/ServiceLinks';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const userQuery = useCurrentUser();
  return (
    <Screen title={t('profile.settings')}>
      <QueryView isSection query={userQuery}>
        {user => <ContactSettings contacts={user.contacts} />}
      </QueryView>
      <AppearanceSettings />
      <ServiceLinks />
    </Screen>
  );
}
