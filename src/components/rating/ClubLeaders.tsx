import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useClubLeaders} from '../../hooks/useRating';
import {joinDetails} from '../../utils/joinDetails';
import {EmptyState} from '../EmptyState';
import {QueryView} from '../QueryView';
import {SectionHeader} from '../SectionHeader';
import {PlayerGroup} from './PlayerGroup';
import {RankedPlayerRow} from './RankedPlayerRow';

export function ClubLeaders({clubId}: {clubId: string}): ReactElement {
  const {t} = useTranslation();
  const leadersQuery = useClubLeaders(clubId);
  return (
    <QueryView query={leadersQuery}>
      {({season, items}) =>
        season && items.length > 0 ? (
          <View className="gap-3">
            <SectionHeader
              variant="subtle"
              title={t('rating.clubLeaders.title', {name: season.name})}
            />
            <PlayerGroup
              players={items}
              renderRow={leader => (
                <RankedPlayerRow
                  player={leader}
                  rank={leader.rank}
                  points={leader.points}
                  subtitle={joinDetails([
                    t('rating.tournamentCount', {count: leader.played}),
                    leader.wins > 0 &&
                      t('rating.winCount', {count: leader.wins}),
                  ])}
                />
              )}
            />
          </View>
        ) : (
          <EmptyState
            icon={Cup}
            title={t('rating.clubLeaders.empty')}
            hint={t('rating.clubLeaders.emptyHint')}
          />
        )
      }
    </QueryView>
  );
}
