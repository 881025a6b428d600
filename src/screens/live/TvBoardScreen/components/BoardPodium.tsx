import type {PodiumEntry} from '@finalka/domain/live/schemas';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from '../../../../components/Icon';
import {formatPlace} from '../../../../utils/format';
import {BoardText} from './BoardText';

/** From left to right. */
const STEPS = [
  {place: 2, className: 'h-[330px] bg-silver'},
  {place: 1, className: 'h-[440px] bg-gold'},
  {place: 3, className: 'h-[260px] bg-bronze'},
];

function PodiumStep({
  entry,
  className,
}: {
  entry: PodiumEntry;
  className: string;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="group"
      aria-label={formatPlace(entry.place)}
      className="max-w-[540px] flex-1 items-center gap-[24px]">
      {entry.place === 1 && <Icon icon={Cup} color="gold" size={160} />}
      <BoardText
        size={72}
        fullSizeLength={16}
        numberOfLines={2}
        className="w-full text-center">
        {entry.displayName}
      </BoardText>
      <View
        className={twMerge(
          'w-full items-center justify-center rounded-[48px]',
          className,
        )}>
        <BoardText tone="onAccent" size={140} lineHeight={150}>
          {String(entry.place)}
        </BoardText>
        {entry.points > 0 && (
          <BoardText variant="bodyStrong" tone="onAccent" size={52}>
            {t('live.points', {count: entry.points})}
          </BoardText>
        )}
      </View>
    </View>
  );
}

export function BoardPodium({podium}: {podium: PodiumEntry[]}): ReactElement {
  return (
    <View className="flex-1 flex-row items-end justify-center gap-[28px] pb-[16px]">
      {STEPS.map(({place, className}) => {
        const entry = podium.find(candidate => candidate.place === place);
        return (
          entry && (
            <PodiumStep key={place} entry={entry} className={className} />
          )
        );
      })}
    </View>
  );
}
