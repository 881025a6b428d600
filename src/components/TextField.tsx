import {useId, type ReactElement} from 'react';
import {Input, type InputProps} from './Input';
import {FieldFrame, type FieldProps} from './internal/FieldFrame';

export interface TextFieldProps extends InputProps, FieldProps {
  /** Shows a character counter. Unlike `maxLength`, it does not truncate pasted text. */
  counterLimit?: number;
}

export function TextField({
  hint,
  counterLimit,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const messageId = useId();
  const counter = counterLimit
    ? `${props.value?.length ?? 0} / ${counterLimit}`
    : undefined;
  return (
    <FieldFrame
      label={props.label}
      error={props.error}
      hint={hint}
      messageId={messageId}
      counter={counter}
      className={className}>
      <Input
        aria-describedby={messageId}
        accessibilityHint={props.error ?? hint}
        // iOS scrolls a multiline field's caret above the keyboard only when the field itself does not scroll.
        scrollEnabled={false}
        {...props}
      />
    </FieldFrame>
  );
}
