import {useIsFocused} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useDevice} from '../../device/DeviceContext';
import {usePass, usePassesQuery} from '../../hooks/usePasses';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import type {ScreenProps} from '../../navigation/types';
import {PassCard} from './components/PassCard';

export function PassScreen({
  navigation,
  route,
}: ScreenProps<'Pass'>): ReactElement {
  const {tournamentId} = route.params;
  const {t} = useTranslation();
  const {KeepAwake} = useDevice();
  const isFocused = useIsFocused();
  const pass = usePass(tournamentId);
  const passesQuery = usePassesQuery();
  useTournamentUpdates(tournamentId, ['listMyPasses']);

  return (
    <Screen
      title={t('tournaments.pass.title')}
      hasGlow
      footer={
        <Button
          variant={pass?.state === 'checked_in' ? 'filled' : 'tonal'}
          label={t('tournaments.pass.openTournament')}
          onPress={() => navigation.popTo('TournamentDetail', {tournamentId})}
        />
      }>
      {pass && isFocused && <KeepAwake />}
      {pass ? (
        <PassCard pass={pass} />
      ) : (
        <QueryView
          query={
            passesQuery.isFetching
              ? {...passesQuery, data: undefined}
              : passesQuery
          }
          skeleton={<Skeleton className="h-96 rounded-3xl" />}>
          {() => (
            <EmptyState
              icon={ScanBarcode}
              title={t('tournaments.pass.missing')}
              hint={t('tournaments.pass.missingHint')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
