import ProfileDelete from 'iconsax-react-nativejs/dist/esm/ProfileDelete';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {PlayerRecordSections} from '../../components/rating/PlayerRecord';
import {Screen} from '../../components/Screen';
import {PersonAvatar} from '../../components/shared/PersonAvatar';
import {Text} from '../../components/Text';
import {usePlayerCard} from '../../hooks/usePlayers';
import type {ScreenProps} from '../../navigation/types';

export function PlayerCardScreen({
  route,
}: ScreenProps<'PlayerCard'>): ReactElement {
  const {t} = useTranslation();
  const playerQuery = usePlayerCard(route.params.userId);
  return (
    <Screen title={t('players.title')} hasGlow onRefresh={playerQuery.refetch}>
      <QueryView query={playerQuery}>
        {player =>
          player.isDeleted ? (
            <EmptyState
              icon={ProfileDelete}
              title={player.displayName}
              hint={t('players.deletedHint')}
            />
          ) : (
            <>
              <View className="items-center gap-1 pb-2">
                <PersonAvatar person={player} size={96} hasRing />
                <Text
                  role="heading"
                  aria-level={2}
                  variant="title1"
                  className="mt-2 w-full text-center">
                  {player.displayName}
                </Text>
                <Text tone="secondary">{player.city}</Text>
              </View>
              <PlayerRecordSections player={player} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
