import {SECOND_MS} from '@finalka/domain/common/duration';
import type {Board} from '@finalka/domain/live/schemas';
import {
  hasLateRegistrationEnded,
  hasStarted,
  isTerminalStatus,
} from '@finalka/domain/tournaments/status';
import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Logo} from '../../../../components/Logo';
import {useServerNow} from '../../../../hooks/useServerNow';
import {formatClubTime} from '../../../../utils/format';
import {BoardText} from './BoardText';

function formatStage(tournament: Board['tournament'], now: Date): string {
  const {status, startAt, lateRegEndAt, timeZone} = tournament;
  if (status === 'final_table') {
    return t('live.board.finalTable');
  }
  if (!hasStarted(tournament, now)) {
    return t('live.board.startsAt', {time: formatClubTime(startAt, timeZone)});
  }
  return hasLateRegistrationEnded(tournament, now)
    ? t('live.board.entryClosed')
    : t('live.board.entryUntil', {
        time: formatClubTime(lateRegEndAt, timeZone),
      });
}

export function BoardHeader({
  tournament,
}: Pick<Board, 'tournament'>): ReactElement {
  const now = useServerNow(SECOND_MS);
  return (
    <View className="flex-row items-center gap-[28px]">
      <Logo size={96} />
      <View className="flex-1">
        <BoardText role="heading" aria-level={1} size={56} fullSizeLength={40}>
          {tournament.title}
        </BoardText>
        <BoardText
          variant="body"
          tone="secondary"
          size={32}
          fullSizeLength={45}>
          {tournament.clubName}
        </BoardText>
      </View>
      {!isTerminalStatus(tournament.status) && (
        <View className="rounded-full bg-black/30 px-[36px] py-[16px]">
          <BoardText variant="bodyStrong" size={40}>
            {formatStage(tournament, now)}
          </BoardText>
        </View>
      )}
    </View>
  );
}
