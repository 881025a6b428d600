import type {Club} from '@finalka/domain/clubs/schemas';
import Verify from 'iconsax-react-nativejs/dist/esm/Verify';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {ClubRatingLine} from '../../../components/clubs/ClubRatingLine';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

const MAX_SHORT_NAME_LENGTH = 20;

export function ClubHeading({club}: {club: Club}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={club.name} size={64} hasRing />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text
            role="heading"
            aria-level={2}
            variant={
              club.name.length > MAX_SHORT_NAME_LENGTH ? 'title3' : 'title1'
            }
            className="shrink">
            {club.name}
          </Text>
          {club.status === 'verified' && (
            <View accessible role="img" aria-label={t('clubs.detail.verified')}>
              <Icon icon={Verify} size={20} color="violet" />
            </View>
          )}
        </View>
        <ClubRatingLine club={club} />
      </View>
    </View>
  );
}
