import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

const FILLS = {
  lime: 'bg-lime',
  violet: 'bg-violet',
  warning: 'bg-warning',
  gold: 'bg-gold',
  neutral: 'bg-muted',
};

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  tone?: keyof typeof FILLS;
  className?: string;
}

export function ProgressBar({
  value,
  max,
  label,
  tone = 'lime',
  className,
}: ProgressBarProps): ReactElement {
  const percent = max > 0 ? Math.min(100, Math.max(0, (100 * value) / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={twMerge(
        'h-1.5 overflow-hidden rounded-full bg-line',
        className,
      )}>
      <View
        className={twMerge('h-full rounded-full', FILLS[tone])}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
