import type {Achievement} from '@finalka/domain/players/schemas';
import {getSeasonDay} from '@finalka/domain/rating/seasons';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryView} from '../../components/QueryView';
import {AchievementBadge} from '../../components/rating/AchievementBadge';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {useAchievements} from '../../hooks/usePlayers';
import {formatDay, formatInteger} from '../../utils/format';

function AchievementStatus({
  achievement,
}: {
  achievement: Achievement;
}): ReactElement {
  const {t} = useTranslation();
  const {title, earnedAt, progress, target, currentRank} = achievement;
  if (earnedAt) {
    return (
      <Text variant="captionStrong" tone="lime">
        {t('players.achievements.earnedOn', {
          date: formatDay(getSeasonDay(new Date(earnedAt)), 'year'),
        })}
      </Text>
    );
  }
  if (progress === null) {
    return (
      <Text variant="captionStrong" tone="violet">
        {currentRank
          ? t('players.achievements.currentRank', {
              rank: formatInteger(currentRank),
            })
          : t('players.achievements.notRanked')}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <ProgressBar
        value={progress}
        max={target}
        label={title}
        tone="violet"
        className="flex-1"
      />
      <Text variant="caption" tone="secondary">
        {t('common.countOfTotal', {value: progress, total: target})}
      </Text>
    </View>
  );
}

function AchievementList({
  achievements,
}: {
  achievements: Achievement[];
}): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const earnedCount = achievements.filter(({earnedAt}) => earnedAt).length;
  return (
    <>
      <HeroCard className="gap-3">
        <View className="flex-row items-center justify-between">
          <Text variant="bodyStrong" className="shrink">
            {t('players.achievements.collected')}
          </Text>
          <Text variant="title2">
            {t('common.countOfTotal', {
              value: earnedCount,
              total: achievements.length,
            })}
          </Text>
        </View>
        <ProgressBar
          value={earnedCount}
          max={achievements.length}
          label={t('players.achievements.collected')}
        />
      </HeroCard>
      {achievements.map(achievement => (
        <Card
          key={achievement.code}
          role="group"
          aria-label={achievement.title}
          className="flex-row items-center gap-4">
          <AchievementBadge
            code={achievement.code}
            isEarned={achievement.earnedAt !== null}
            size={isNarrow ? 52 : 64}
          />
          <View className="flex-1 gap-1">
            <Text variant="bodyStrong">{achievement.title}</Text>
            <Text variant="small" tone="secondary">
              {achievement.condition}
            </Text>
            <AchievementStatus achievement={achievement} />
          </View>
        </Card>
      ))}
    </>
  );
}

export function AchievementsScreen(): ReactElement {
  const {t} = useTranslation();
  const achievementsQuery = useAchievements();
  return (
    <Screen
      title={t('players.achievements.title')}
      onRefresh={achievementsQuery.refetch}>
      <QueryView query={achievementsQuery}>
        {({items}) => <AchievementList achievements={items} />}
      </QueryView>
    </Screen>
  );
}
