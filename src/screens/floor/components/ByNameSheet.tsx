import {MAX_SEARCH_LENGTH} from '@finalka/domain/common/limits';
import type {Person} from '@finalka/domain/common/person';
import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';
import {ListSheet} from '../../../components/ListSheet';
import {QueryView} from '../../../components/QueryView';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Text} from '../../../components/Text';
import {useWalkInCandidates} from '../../../hooks/useFloor';
import {showToast} from '../../../services/toasts';
import {joinDetails} from '../../../utils/joinDetails';
import {useFloorContext} from '../FloorContext';
import {describeAdmissionError} from '../floorText';
import {useSheetState} from '../hooks/useSheetState';
import {useStableRows} from '../hooks/useStableRows';
import {buildNamesakeLabels} from '../namesakes';
import {PlayerStatusTag} from './PlayerStatusTag';

interface Arrival extends Person {
  /** Null for a walk-in. */
  player: FloorPlayer | null;
  waitlistPosition?: number | null;
  note: string;
}

export function ByNameSheet(): ReactElement {
  const {t} = useTranslation();
  const {
    floor,
    sheet,
    openSheet,
    closeSheet,
    openTournamentForm,
    runCommand,
    pendingCommands,
  } = useFloorContext();
  const {id, registeredCount, capacity} = floor.tournament;
  const isWaitlistOnly = sheet?.name === 'waitlist';
  const isOpen = sheet?.name === 'byName' || isWaitlistOnly;
  const [searchText, setSearchText] = useSheetState('');
  const candidatesQuery = useWalkInCandidates(id, isOpen ? searchText : null);
  // `isOpen` makes a new filter, and so a freshly sorted list, each time the sheet opens.
  const filter = useMemo(
    () => ({group: 'absent' as const, searchText, isOpen}),
    [searchText, isOpen],
  );
  const registeredPlayers = useStableRows(floor, filter);
  const candidates =
    candidatesQuery.data?.pages.flatMap(page => page.items) ?? [];
  const arrivals: Arrival[] = [
    ...registeredPlayers.map(player => ({
      ...player,
      player,
      note: t('floor.door.registered'),
    })),
    ...candidates.map(candidate => ({
      ...candidate,
      player: null,
      note: candidate.waitlistPosition
        ? t('floor.door.waiting', {position: candidate.waitlistPosition})
        : t('floor.door.pastPlayer'),
    })),
  ];
  const namesakeLabels = buildNamesakeLabels(isOpen ? arrivals : []);

  async function admitArrival({userId, player}: Arrival): Promise<void> {
    if (
      await runCommand(
        {
          name: player ? 'checkInByName' : 'admitWalkIn',
          userId,
        },
        error =>
          showToast({tone: 'error', message: describeAdmissionError(error)}),
      )
    ) {
      closeSheet();
    }
  }

  function renderArrival(arrival: Arrival): ReactElement {
    const label = t(arrival.player ? 'floor.player.checkIn' : 'floor.door.add');
    return (
      <ListRow
        leading={<PersonAvatar person={arrival} size={40} />}
        title={arrival.displayName}
        subtitle={joinDetails([
          namesakeLabels.get(arrival.userId),
          arrival.note,
        ])}
        action={
          arrival.player && arrival.player.state !== 'registered' ? (
            <PlayerStatusTag player={arrival.player} />
          ) : (
            <Button
              label={label}
              aria-label={`${label}: ${arrival.displayName}`}
              variant="subtle"
              size="medium"
              isLoading={pendingCommands.some(
                ({userId}) => userId === arrival.userId,
              )}
              onPress={() => admitArrival(arrival)}
            />
          )
        }
      />
    );
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(isWaitlistOnly ? 'floor.door.waitlist' : 'floor.door.title')}
      search={{
        label: t('floor.search'),
        value: searchText,
        onChangeText: setSearchText,
        maxLength: MAX_SEARCH_LENGTH,
      }}
      header={
        <View className="flex-row items-center gap-2">
          <Text
            variant="caption"
            tone={registeredCount < capacity ? 'secondary' : 'warning'}
            className="flex-1">
            {t('floor.door.seatsTaken', {registeredCount, capacity})}
          </Text>
          <Button
            label={t('floor.door.addSeats')}
            variant="text"
            size="small"
            className="-mr-3.5"
            onPress={openTournamentForm}
          />
        </View>
      }
      items={
        isWaitlistOnly
          ? arrivals.filter(arrival => arrival.waitlistPosition)
          : arrivals
      }
      getKey={arrival => `${arrival.userId}:${arrival.player !== null}`}
      renderItem={renderArrival}
      empty={
        <QueryView query={candidatesQuery}>
          {() => (
            <EmptyState
              icon={UserSearch}
              title={t('floor.nobodyFound')}
              hint={t('floor.door.nobodyHint')}
            />
          )}
        </QueryView>
      }
      onEndReached={() =>
        candidatesQuery.hasNextPage &&
        (!isWaitlistOnly || candidates.at(-1)?.waitlistPosition) &&
        candidatesQuery.fetchNextPage({cancelRefetch: false})
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            label={t('floor.door.byCode')}
            variant="tonal"
            className="flex-1"
            onPress={() => openSheet({name: 'byCode'})}
          />
          <Button
            label={t('floor.door.newcomer')}
            variant="tonal"
            className="flex-1"
            onPress={() => openSheet({name: 'newcomer'})}
          />
        </View>
      }
    />
  );
}
