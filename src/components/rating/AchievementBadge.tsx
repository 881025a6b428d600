import type {AchievementCode} from '@finalka/domain/players/schemas';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import type {ColorToken} from '../../constants/theme';
import {useThemeColors} from '../../hooks/useThemeColors';
import {Icon, type Glyph} from '../Icon';

const BADGES: Record<AchievementCode, {icon: Glyph; color: ColorToken}> = {
  first_check_in: {icon: ScanBarcode, color: 'lime'},
  first_win: {icon: Cup, color: 'gold'},
  ten_tournaments: {icon: Calendar, color: 'sky'},
  five_final_tables: {icon: People, color: 'lavender'},
  top_100: {icon: MedalStar, color: 'bronze'},
  five_clubs: {icon: Routing, color: 'success'},
};

const SCALLOP_COUNT = 14;
const ROSETTE_PATH = Array.from(
  {length: SCALLOP_COUNT + 1},
  (_value, index) => {
    const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
    const point = `${(50 + 45 * Math.cos(angle)).toFixed(2)} ${(50 + 45 * Math.sin(angle)).toFixed(2)}`;
    return index === 0 ? `M ${point}` : `A 12 12 0 0 1 ${point}`;
  },
).join(' ');

interface AchievementBadgeProps {
  code: AchievementCode;
  isEarned: boolean;
  size: number;
}

/** Decorative: a rosette when earned, a dashed ring with a lock otherwise. */
export function AchievementBadge({
  code,
  isEarned,
  size,
}: AchievementBadgeProps): ReactElement {
  const colors = useThemeColors();
  const {icon, color} = BADGES[code];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {isEarned ? (
          <>
            <Path d={ROSETTE_PATH} fill={colors[color]} />
            <Circle
              cx={50}
              cy={50}
              r={36}
              fill={colors.white}
              fillOpacity={0.35}
            />
          </>
        ) : (
          <Circle
            cx={50}
            cy={50}
            r={48}
            fill={colors.surface}
            stroke={colors['field-line']}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon
          icon={isEarned ? icon : Lock}
          size={Math.round(size * 0.44)}
          color={isEarned ? 'on-accent' : 'muted'}
        />
      </View>
    </View>
  );
}
