import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Plus} from '../../components/glyphs';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/types';
import {ClubAdminGate} from './components/ClubAdminGate';
import {ClubTournamentList} from './components/ClubTournamentList';

export function ClubTournamentsScreen({
  route,
  navigation,
}: ScreenProps<'ClubTournaments'>): ReactElement {
  const {t} = useTranslation();
  return (
    <ClubAdminGate title={t('manage.title')}>
      {clubId => (
        <Screen
          title={t('manage.title')}
          body="fixed"
          footer={
            <Button
              icon={Plus}
              label={t('manage.create')}
              onPress={() => navigation.navigate('TournamentForm')}
            />
          }>
          <ClubTournamentList
            clubId={clubId}
            period={route.params?.period === 'past' ? 'past' : 'upcoming'}
            onPeriodChange={period => navigation.setParams({period})}
          />
        </Screen>
      )}
    </ClubAdminGate>
  );
}
