import type {Board} from '@finalka/domain/live/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Logo} from '../../../../components/Logo';
import {BoardClock} from './BoardClock';
import {BoardFacts} from './BoardFacts';
import {BoardHeader} from './BoardHeader';
import {BoardPodium} from './BoardPodium';
import {BoardSeats} from './BoardSeats';
import {BoardText} from './BoardText';

const SEAT_COLUMN_COUNTS = {besideClock: 2, portrait: 3, fullWidth: 5};

interface BoardContentProps {
  board: Board;
  isPortrait: boolean;
  onLevelChange: () => void;
}

function BoardMessage({text}: {text: string}): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-[48px]">
      <Logo size={240} />
      <BoardText size={88}>{text}</BoardText>
    </View>
  );
}

function BoardBody({
  board,
  isPortrait,
  onLevelChange,
}: BoardContentProps): ReactElement {
  const {t} = useTranslation();
  const {tournament, clock, seats, podium} = board;
  if (tournament.status === 'cancelled') {
    return <BoardMessage text={t('live.board.cancelled')} />;
  }
  if (tournament.status === 'finished') {
    return podium.length > 0 ? (
      <BoardPodium podium={podium} />
    ) : (
      <BoardMessage text={t('live.board.voided')} />
    );
  }
  if (!clock) {
    return (
      <>
        {seats.length > 0 ? (
          <BoardSeats
            seats={seats}
            maxColumnCount={
              SEAT_COLUMN_COUNTS[isPortrait ? 'portrait' : 'fullWidth']
            }
          />
        ) : (
          <BoardMessage text={t('live.board.welcome')} />
        )}
        <BoardFacts facts={board} />
      </>
    );
  }
  return (
    <View className={twMerge('flex-1 gap-[40px]', !isPortrait && 'flex-row')}>
      <View className="flex-1 gap-[28px]">
        <BoardClock clock={clock} onLevelChange={onLevelChange} />
        <BoardFacts facts={board} />
      </View>
      {seats.length > 0 && (
        <BoardSeats
          seats={seats}
          isSidebar={!isPortrait}
          maxColumnCount={
            SEAT_COLUMN_COUNTS[isPortrait ? 'portrait' : 'besideClock']
          }
          maxRowCount={2}
        />
      )}
    </View>
  );
}

export function BoardContent(props: BoardContentProps): ReactElement {
  return (
    <>
      <BoardHeader tournament={props.board.tournament} />
      <BoardBody {...props} />
    </>
  );
}
