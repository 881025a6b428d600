import type {ComponentProps, ReactElement} from 'react';
import {Text} from '../../../../components/Text';

/** Onest's ascent plus its descent. */
const FONT_HEIGHT_RATIO = 1.275;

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
  // Phones clip glyphs to the line, so a tighter line comes from negative margins.
  const fontHeight = Math.ceil(fontSize * FONT_HEIGHT_RATIO);
  const marginVertical =
    ((lineHeight ?? Math.round(fontSize * 1.2)) - fontHeight) / 2;

  return (
    <Text
      variant="headline"
      allowFontScaling={false}
      numberOfLines={1}
      style={{fontSize, lineHeight: fontHeight, marginVertical}}
      {...props}
    />
  );
}
