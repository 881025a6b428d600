import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Text} from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

interface FieldFrameProps extends Partial<FieldProps> {
  messageId?: string;
  counter?: string;
  children: ReactNode;
}

export function getFieldBorderClass(
  isFocused: boolean,
  error?: string,
): string {
  if (isFocused) {
    return 'border-violet';
  }
  return error ? 'border-error' : 'border-field-line';
}

/** A label above a control, and a reserved line below it so that an error shifts nothing. */
export function FieldFrame({
  label,
  error,
  hint,
  messageId,
  counter,
  className,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);

  return (
    <View className={twMerge('gap-1', className)}>
      {label ? (
        <Text variant="smallStrong" className="mb-0.5">
          {label}
        </Text>
      ) : null}
      {children}
      <View className="min-h-4 flex-row gap-3">
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'error' : 'secondary'}
          className="flex-1">
          {error || hint}
        </Text>
        {counter ? (
          <Text variant="caption" tone="secondary">
            {counter}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
