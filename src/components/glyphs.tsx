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
export const Cross = createStrokeGlyph('M6 6l12 12M18 6L6 18');
export const Minus = createStrokeGlyph('M5 12h14');
export const Plus = createStrokeGlyph('M5 12h14M12 5v14');
