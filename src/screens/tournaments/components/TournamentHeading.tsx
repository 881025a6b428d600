import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {TournamentTags} from '../../../components/tournaments/TournamentTags';
import {formatStartDay} from '../../../components/tournaments/tournamentText';
import {formatZoneIfDifferent} from '../../../utils/format';
import {joinDetails} from '../../../utils/joinDetails';

const MAX_HEADLINE_LENGTH = 32;

interface TournamentHeadingProps {
  tournament: TournamentSummary;
  now: Date;
  isRegistered: boolean;
  seasonName: string | null | undefined;
}

export function TournamentHeading({
  tournament,
  now,
  isRegistered,
  seasonName,
}: TournamentHeadingProps): ReactElement {
  const {t} = useTranslation();
  const {title, startAt, timeZone} = tournament;
  const zone = formatZoneIfDifferent(startAt, timeZone);
  return (
    <View className="gap-2.5 pt-2">
      <View className="flex-row flex-wrap gap-2">
        <TournamentTags
          tournament={tournament}
          now={now}
          isRegistered={isRegistered}
        />
        {seasonName ? (
          <Tag
            tone="violet"
            label={t('tournaments.detail.season', {name: seasonName})}
          />
        ) : null}
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant={title.length > MAX_HEADLINE_LENGTH ? 'title1' : 'headline'}>
        {title}
      </Text>
      <Text variant="small" tone="secondary">
        {joinDetails([
          formatStartDay(tournament, now),
          zone && t('tournaments.detail.clubTime', {zone}),
        ])}
      </Text>
    </View>
  );
}
