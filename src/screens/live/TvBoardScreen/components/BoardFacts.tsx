import {calculateAverageStack} from '@finalka/domain/live/averageStack';
import type {LiveFacts, TournamentClock} from '@finalka/domain/live/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDuration} from '../../../../components/live/formatClock';
import {useClockReading} from '../../../../hooks/useClock';
import {formatInteger} from '../../../../utils/format';
import {BoardText} from './BoardText';

function Fact({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-1 items-center rounded-3xl border border-white/10 bg-surface/80 px-[12px] py-[16px]">
      <BoardText variant="body" tone="secondary" size={32}>
        {label}
      </BoardText>
      <BoardText size={64} lineHeight={76} fullSizeLength={8}>
        {value}
      </BoardText>
    </View>
  );
}

function NextBreakFact({clock}: {clock: TournamentClock}): ReactElement | null {
  const {t} = useTranslation();
  const {nextBreakInMs} = useClockReading(clock);
  return nextBreakInMs === null ? null : (
    <Fact label={t('live.nextBreak')} value={formatDuration(nextBreakInMs)} />
  );
}

export function BoardFacts({facts}: {facts: LiveFacts}): ReactElement {
  const {t} = useTranslation();
  const averageStack = calculateAverageStack(facts);
  return (
    <View className="flex-row gap-[16px]">
      {facts.playerCount > 0 && (
        <Fact
          label={t('live.playersLeft')}
          value={t('common.countOfTotal', {
            value: facts.remainingPlayerCount,
            total: facts.playerCount,
          })}
        />
      )}
      {averageStack !== null && (
        <Fact
          label={t('live.averageStack')}
          value={formatInteger(averageStack)}
        />
      )}
      {facts.clock && <NextBreakFact clock={facts.clock} />}
    </View>
  );
}
