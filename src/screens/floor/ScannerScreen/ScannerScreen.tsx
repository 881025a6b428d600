import {findCheckInError} from '@finalka/domain/floor/door';
import {hasStarted} from '@finalka/domain/tournaments/status';
import {useNavigation} from '@react-navigation/native';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import PlayCircle from 'iconsax-react-nativejs/dist/esm/PlayCircle';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {OptionSheet} from '../../../components/OptionSheet';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenBannerProvider} from '../../../components/ScreenBanner';
import type {CameraState} from '../../../device/types/scanner';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useServerNow} from '../../../hooks/useServerNow';
import {useSchedule} from '../../../hooks/useTournaments';
import type {ScreenProps} from '../../../navigation/types';
import {formatZonedTime} from '../../../utils/format';
import {CameraPanel, isCameraUnavailable} from './components/CameraPanel';
import {DoorTools} from './components/DoorTools';
import {ScanResult} from './components/ScanResult';
import {UndoCheckInButton} from './components/UndoCheckInButton';
import {useScanner} from './hooks/useScanner';

interface ClubScannerProps {
  clubId: string;
  requestedTournamentId: string | undefined;
}

function ClubScanner({
  clubId,
  requestedTournamentId,
}: ClubScannerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Scanner'>['navigation']>();
  const now = useServerNow();
  const [isChoosingTournament, setIsChoosingTournament] = useState(false);
  const [camera, setCamera] = useState<CameraState>({status: 'starting'});
  const scheduleQuery = useSchedule({clubId});
  const schedule = scheduleQuery.data?.pages[0]?.items ?? [];
  const doorTournaments = schedule.filter(
    candidate =>
      candidate.id === requestedTournamentId ||
      findCheckInError(candidate, 'registered', now) === null,
  );
  const tournament =
    doorTournaments.find(({id}) => id === requestedTournamentId) ??
    doorTournaments[0] ??
    // Its door has closed, and staff may need Live control to reopen it.
    schedule.filter(candidate => hasStarted(candidate, now)).at(-1);
  const {scan, handleFrame, verifyCode, showAccepted, clearResult, scanNext} =
    useScanner(tournament, scheduleQuery.isLoading);
  const showsScan = scan.status !== 'idle' || !isCameraUnavailable(camera);

  return (
    <Screen
      title={t('floor.scan.title')}
      headerRight={
        tournament && (
          <IconButton
            icon={PlayCircle}
            label={t('manage.liveControl')}
            variant="outline"
            onPress={() =>
              navigation.navigate(
                'LiveControl',
                {tournamentId: tournament.id},
                {pop: true},
              )
            }
          />
        )
      }
      footer={
        showsScan && (
          <View className="flex-row gap-2">
            {scan.status === 'rejected' && scan.error.isRetryable && (
              <Button
                label={t('kit.retry')}
                variant="inverse"
                onPress={() => verifyCode(scan.text)}
              />
            )}
            {scan.status === 'accepted' && scan.pass && (
              <UndoCheckInButton
                pass={scan.pass}
                entryId={scan.entryId}
                onUndone={clearResult}
              />
            )}
            <Button
              label={t('floor.scan.next')}
              className="flex-1"
              disabled={scan.status === 'idle' || scan.status === 'checking'}
              onPress={scanNext}
            />
          </View>
        )
      }>
      <CameraPanel
        camera={camera}
        onCameraChange={setCamera}
        scanStatus={scan.status}
        onScan={handleFrame}
      />
      {showsScan && <ScanResult scan={scan} />}
      {tournament && (
        <DoorTools
          tournamentId={tournament.id}
          onAdmitted={showAccepted}
          onChooseTournament={
            doorTournaments.length > 1
              ? () => setIsChoosingTournament(true)
              : undefined
          }
        />
      )}
      <OptionSheet
        isOpen={isChoosingTournament}
        onClose={() => setIsChoosingTournament(false)}
        title={t('floor.door.chooseTournament')}
        options={doorTournaments.map(({id, title, startAt, timeZone}) => ({
          value: id,
          label: title,
          hint: formatZonedTime(startAt, timeZone),
        }))}
        value={tournament?.id}
        onChange={tournamentId => navigation.setParams({tournamentId})}
      />
    </Screen>
  );
}

export function ScannerScreen({route}: ScreenProps<'Scanner'>): ReactElement {
  const {t} = useTranslation();
  const userQuery = useCurrentUser();
  const clubId = userQuery.data?.clubId;
  if (clubId) {
    return (
      // The offline banner says that data is saved, which no scan is. ScanResult reports a lost connection.
      <ScreenBannerProvider value={null}>
        <ClubScanner
          clubId={clubId}
          requestedTournamentId={route.params?.tournamentId}
        />
      </ScreenBannerProvider>
    );
  }
  return (
    <Screen title={t('floor.scan.title')}>
      <QueryView query={userQuery}>
        {() => (
          <EmptyState
            icon={Lock}
            title={t('floor.scan.staffOnly')}
            hint={t('floor.scan.staffOnlyHint')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
