import type {Achievement} from '@finalka/domain/players/schemas';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../../device/DeviceContext';
import {useToastInset} from '../../store/toastStore';
import {Cross} from '../glyphs';
import {HeroCard} from '../HeroCard';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {AchievementBadge} from './AchievementBadge';
import {ConfettiBurst} from './ConfettiBurst';

const VISIBLE_DURATION_MS = 5000;
const ANIMATION_DURATION_MS = 1800;

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});

interface CelebrationCardProps {
  achievement: Achievement;
  onClose: () => void;
}

/** Floats over the header, below any toast, and leaves the rest of the screen usable. */
export function CelebrationCard({
  achievement: {code, title},
  onClose,
}: CelebrationCardProps): ReactElement {
  const {t} = useTranslation();
  const {vibrate} = useDevice();
  const top = useSafeAreaInsets().top + useToastInset();
  const [progress] = useState(() => new Animated.Value(0));
  const closeCard = useEffectEvent(onClose);

  const startCelebration = useEffectEvent(async () => {
    vibrate('success');
    AccessibilityInfo.announceForAccessibility(
      `${t('players.achievements.new')}: ${title}`,
    );
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    }).start();
  });

  useEffect(() => {
    startCelebration();
    const timer = setTimeout(() => closeCard(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const scale = progress.interpolate({
    inputRange: [0, 0.3, 0.5, 1],
    outputRange: [0.2, 1.2, 1, 1],
  });

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center overflow-hidden pt-2"
      style={[styles.overlay, {top}]}>
      <View role="status" className="w-full max-w-column px-3">
        <HeroCard className="flex-row items-center gap-3 py-3">
          <Animated.View style={{transform: [{scale}]}}>
            <AchievementBadge code={code} isEarned size={56} />
          </Animated.View>
          <View className="flex-1">
            <Text variant="captionStrong" tone="violet">
              {t('players.achievements.new')}
            </Text>
            <Text variant="title3">{title}</Text>
          </View>
          <IconButton
            icon={Cross}
            label={t('players.achievements.dismiss')}
            onPress={onClose}
          />
        </HeroCard>
        <ConfettiBurst progress={progress} />
      </View>
    </View>
  );
}
