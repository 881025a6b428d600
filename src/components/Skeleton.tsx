import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

export function Skeleton({className}: {className?: string}): ReactElement {
  return (
    <View
      className={twMerge(
        'h-24 rounded-3xl bg-line motion-safe:animate-pulse',
        className,
      )}
    />
  );
}

interface SkeletonListProps {
  count?: number;
  itemClassName?: string;
}

export function SkeletonList({
  count = 4,
  itemClassName,
}: SkeletonListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      className="gap-3">
      {Array.from({length: count}, (_, index) => (
        <Skeleton key={index} className={itemClassName} />
      ))}
    </View>
  );
}
