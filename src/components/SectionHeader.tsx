import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Button} from './Button';
import {Text} from './Text';

const VARIANTS = {
  default: {variant: 'bodyStrong', tone: 'primary'},
  subtle: {variant: 'smallStrong', tone: 'secondary'},
} as const;

interface SectionHeaderProps {
  title: string;
  variant?: keyof typeof VARIANTS;
  detail?: string;
  action?: {label: string; onPress: () => void};
  className?: string;
}

export function SectionHeader({
  title,
  variant = 'default',
  detail,
  action,
  className,
}: SectionHeaderProps): ReactElement {
  return (
    <View className={twMerge('flex-row items-center gap-3', className)}>
      <Text
        role="heading"
        aria-level={2}
        className="flex-1"
        {...VARIANTS[variant]}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Button
          variant="text"
          size="small"
          className="-my-2 -mr-3.5"
          {...action}
        />
      )}
    </View>
  );
}
