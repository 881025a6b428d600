import type {Achievement} from '@finalka/domain/players/schemas';
import {useNavigation} from '@react-navigation/native';
import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {useMarkAchievementCelebrated} from '../../hooks/usePlayers';
import type {ScreenName} from '../../navigation/types';
import {CelebrationCard} from './CelebrationCard';

const UNINTERRUPTED_SCREENS: ScreenName[] = [
  'Pass',
  'Scanner',
  'LiveControl',
  'TvBoard',
];

function useCanCelebrate(): boolean {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeNavigationListener = navigation.addListener(
        'state',
        onChange,
      );
      const appStateSubscription = AppState.addEventListener(
        'change',
        onChange,
      );
      return () => {
        removeNavigationListener();
        appStateSubscription.remove();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const screenName = navigation.getState()?.routes.at(-1)?.name;
    return (
      AppState.currentState === 'active' &&
      !UNINTERRUPTED_SCREENS.some(name => name === screenName)
    );
  });
}

/** Shows `achievements` one at a time, waiting while a pass or a staff tool is on screen. */
export function CelebrationQueue({
  achievements,
}: {
  achievements: Achievement[];
}): ReactElement | null {
  const [shownCodes, setShownCodes] = useState<string[]>([]);
  const markCelebrated = useMarkAchievementCelebrated();
  const canCelebrate = useCanCelebrate();
  const achievement = achievements.find(({code}) => !shownCodes.includes(code));
  if (!achievement || !canCelebrate) {
    return null;
  }
  const {code} = achievement;
  return (
    <CelebrationCard
      key={code}
      achievement={achievement}
      onClose={() => {
        setShownCodes([...shownCodes, code]);
        markCelebrated.mutate({params: {code}});
      }}
    />
  );
}
