import type {ClubRequest} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatClubDate} from '../../utils/format';
import {Avatar} from '../Avatar';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {CLUB_STATUS_TONES} from './clubStatusTones';

export function ClubRequestHeading({club}: {club: ClubRequest}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={club.name} size={56} hasRing={club.status === 'verified'} />
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{club.name}</Text>
        <Text variant="caption" tone="secondary">
          {`${club.city} · ${formatClubDate(club.createdAt, club.timeZone)}`}
        </Text>
        <View className="flex-row">
          <Tag
            label={t(`clubs.status.${club.status}`)}
            tone={CLUB_STATUS_TONES[club.status]}
          />
        </View>
      </View>
    </View>
  );
}
