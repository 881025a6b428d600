import {MINUTE_MS} from '@finalka/domain/common/duration';
import {
  getDurationMs,
  hasBlinds,
  type ClockReading,
} from '@finalka/domain/live/readClock';
import type {TournamentClock} from '@finalka/domain/live/schemas';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  formatAnte,
  formatBlinds,
  formatCountdown,
  formatLevel,
  formatLevelName,
} from '../../../../components/live/formatClock';
import {ProgressBar} from '../../../../components/ProgressBar';
import type {Tone} from '../../../../constants/themeTones';
import {useClockReading} from '../../../../hooks/useClock';
import {BoardText} from './BoardText';

interface BoardClockProps {
  clock: TournamentClock;
  /** Called when the first level starts and whenever another begins. */
  onLevelChange: () => void;
}

function getTimerTone({state, remainingMs}: ClockReading): Tone {
  if (state === 'paused') {
    return 'secondary';
  }
  return remainingMs <= MINUTE_MS ? 'warning' : 'primary';
}

export function BoardClock({
  clock,
  onLevelChange,
}: BoardClockProps): ReactElement {
  const {t} = useTranslation();
  const reading = useClockReading(clock);
  const {state, level, levelNumber, remainingMs, nextBlinds} = reading;
  const ante = hasBlinds(level) ? formatAnte(level) : null;

  const activeIndex = state === 'ready' ? null : reading.levelIndex;
  const announcedIndex = useRef(activeIndex);
  useEffect(() => {
    if (activeIndex !== null && activeIndex !== announcedIndex.current) {
      onLevelChange();
    }
    announcedIndex.current = activeIndex;
  }, [activeIndex, onLevelChange]);

  return (
    <View className="flex-1 items-center justify-center">
      <View className="flex-row items-center gap-[24px]">
        <BoardText variant="bodyStrong" size={56}>
          {formatLevelName(level, levelNumber)}
        </BoardText>
        {state !== 'running' && (
          <View className="rounded-full bg-gold px-[28px] py-[6px]">
            <BoardText tone="onAccent" size={40}>
              {t(`live.state.${state}`)}
            </BoardText>
          </View>
        )}
      </View>
      <BoardText
        role="timer"
        isTabular
        tone={getTimerTone(reading)}
        size={320}
        className="tracking-[-12px]"
        lineHeight={290}>
        {formatCountdown(remainingMs)}
      </BoardText>
      <ProgressBar
        label={t('live.board.levelProgress')}
        value={getDurationMs(level) - remainingMs}
        max={getDurationMs(level)}
        tone={hasBlinds(level) ? 'lime' : 'violet'}
        className="mb-[16px] h-[12px] w-[880px]"
      />
      {hasBlinds(level) && (
        <BoardText tone="lime" size={136} lineHeight={150} fullSizeLength={13}>
          {formatBlinds(level)}
        </BoardText>
      )}
      {ante !== null && (
        <BoardText tone="lime" size={60}>
          {ante}
        </BoardText>
      )}
      <BoardText
        variant="bodyStrong"
        tone="secondary"
        size={52}
        fullSizeLength={34}
        className="pt-[12px]">
        {nextBlinds
          ? t('live.next', {blinds: formatLevel(nextBlinds)})
          : t('live.board.lastLevel')}
      </BoardText>
    </View>
  );
}
