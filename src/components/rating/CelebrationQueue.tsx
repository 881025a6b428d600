import type {Achievement} from '@finalka/domain/players/schemas';
import {useNavigation} from '@react-navigation/native';
import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {useIsAppActive} from '../../hooks/useAppStatus';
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
  const isAppActive = useIsAppActive();
  // The celebration is outside every navigator, where useNavigationState is unavailable.
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  const screenName = useSyncExternalStore(
    subscribe,
    () => navigation.getState()?.routes.at(-1)?.name,
  );
  return (
    isAppActive && !UNINTERRUPTED_SCREENS.some(name => name === screenName)
  );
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
