import Svg, {Path} from 'react-native-svg';
import type {Glyph} from './Icon';

// Iconsax Bold draws these only inside a circle or a square.
function createStrokeGlyph(path: string): Glyph {
  return function StrokeGlyph({size, color}) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={path}
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const Check = createStrokeGlyph('M5 12.5l4.5 4.5L19 7.5');
export const ChevronDown = createStrokeGlyph('M5 9l7 7 7-7');
export const ChevronLeft = createStrokeGlyph('M15 5l-7 7 7 7');
export const ChevronRight = createStrokeGlyph('M9 5l7 7-7 7');
export const ChevronUp = createStrokeGlyph('M5 15l7-7 7 7');
export const Cross = createStrokeGlyph('M6 6l12 12M18 6L6 18');
export const Minus = createStrokeGlyph('M5 12h14');
export const Plus = createStrokeGlyph('M5 12h14M12 5v14');

const INFO_DISC_PATH = 'M12 2a10 10 0 100 20 10 10 0 000-20z';
const INFO_LETTER_PATH =
  'M12 6.8a1.2 1.2 0 110 2.4 1.2 1.2 0 010-2.4zM11 11.7a1 1 0 012 0v4.5a1 1 0 01-2 0z';

/** Iconsax's InfoCircle is an exclamation mark, which reads as a warning. */
export const Info: Glyph = ({size, color}) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d={INFO_DISC_PATH + INFO_LETTER_PATH}
      fill={color}
      fillRule="evenodd"
    />
  </Svg>
);
