import type {ReactElement} from 'react';

// TODO(rating): not implemented.
export function AchievementCelebration(): ReactElement | null {
  return null;
}
