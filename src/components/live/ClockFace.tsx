import {hasBlinds} from '@finalka/domain/live/readClock';
import type {TournamentClock} from '@finalka/domain/live/schemas';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClockReading} from '../../hooks/useClock';
import {joinDetails} from '../../utils/joinDetails';
import {HeroCard} from '../HeroCard';
import {Text} from '../Text';
import {
  formatBlinds,
  formatCountdown,
  formatLevel,
  formatLevelName,
} from './formatClock';

interface ClockFaceProps {
  clock: TournamentClock;
  /** Buttons beside the time. */
  children?: ReactNode;
}

export function ClockFace({clock, children}: ClockFaceProps): ReactElement {
  const {t} = useTranslation();
  const {state, level, levelNumber, remainingMs, nextBlinds} =
    useClockReading(clock);
  const caption = joinDetails([
    formatLevelName(level, levelNumber),
    hasBlinds(level) &&
      (nextBlinds
        ? t('live.nextInline', {blinds: formatBlinds(nextBlinds)})
        : t('live.lastInline')),
  ]);

  return (
    <HeroCard>
      <View className="flex-row gap-2">
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          className="flex-1">
          {caption}
        </Text>
        {state === 'paused' && (
          <Text variant="captionStrong">{t('live.state.paused')}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center">
        <Text
          role="timer"
          variant="display"
          tone={state === 'running' ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={1.3}
          className="grow tracking-[-2px]">
          {formatCountdown(remainingMs)}
        </Text>
        <View className="flex-row items-center gap-2">{children}</View>
      </View>
      <Text variant="smallStrong">
        {hasBlinds(level) || !nextBlinds
          ? formatLevel(level)
          : t('live.next', {blinds: formatLevel(nextBlinds)})}
      </Text>
    </HeroCard>
  );
}
