import {ACHIEVEMENTS} from '@finalka/domain/players/achievements';
import {
  achievementCodeSchema,
  type AchievementCode,
} from '@finalka/domain/players/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {showToast} from '../../services/toasts';
import {getLanguage} from '../../utils/i18n';
import {SectionHeader} from '../SectionHeader';
import {AchievementBadge} from './AchievementBadge';

const MIN_WIDTH_FOR_LARGE_BADGES = 375;

interface AchievementStripProps {
  earnedCodes: AchievementCode[];
  isOwn: boolean;
}

export function AchievementStrip({
  earnedCodes,
  isOwn,
}: AchievementStripProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const badgeSize =
    useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_BADGES ? 44 : 52;
  const codes = achievementCodeSchema.options;

  function renderBadge(code: AchievementCode): ReactElement {
    const title = ACHIEVEMENTS[code].title[getLanguage()];
    const isEarned = earnedCodes.includes(code);
    const label = isEarned
      ? title
      : t('players.achievements.lockedLabel', {title});
    return (
      <Pressable
        key={code}
        role="button"
        aria-label={label}
        className="rounded-full active:opacity-70"
        onPress={() =>
          isOwn
            ? navigation.navigate('Achievements')
            : showToast({tone: 'info', message: label})
        }>
        <AchievementBadge code={code} isEarned={isEarned} size={badgeSize} />
      </Pressable>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('players.achievements.title')}
        detail={t('common.countOfTotal', {
          value: earnedCodes.length,
          total: codes.length,
        })}
      />
      <View className="flex-row justify-between">{codes.map(renderBadge)}</View>
    </>
  );
}
