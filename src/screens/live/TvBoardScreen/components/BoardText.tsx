import type {ComponentProps, ReactElement} from 'react';
import {Text} from '../../../../components/Text';

interface BoardTextProps extends ComponentProps<typeof Text> {
  /** In pixels of a Full HD screen. */
  size: number;
  lineHeight?: number;
  /** Longer text is set proportionally smaller instead of being truncated. */
  fullSizeLength?: number;
  children: string;
}

export function BoardText({
  size,
  lineHeight,
  fullSizeLength = Infinity,
  ...props
}: BoardTextProps): ReactElement {
  const fontSize = size * Math.min(1, fullSizeLength / props.children.length);
  return (
    <Text
      variant="headline"
      allowFontScaling={false}
      numberOfLines={1}
      style={{fontSize, lineHeight: lineHeight ?? Math.round(fontSize * 1.2)}}
      {...props}
    />
  );
}
