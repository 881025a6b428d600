import type {Club} from '@finalka/domain/clubs/schemas';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatClubAddress} from '../../utils/formatClubAddress';
import {Card} from '../Card';
import {Icon, type Glyph} from '../Icon';
import {Text} from '../Text';

function FactRow({icon, text}: {icon: Glyph; text: string}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon icon={icon} size={20} tone="secondary" />
      <Text variant="small" selectable className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function ClubFactsCard({club}: {club: Club}): ReactElement {
  return (
    <Card className="gap-3">
      <FactRow icon={Location} text={formatClubAddress(club)} />
      <FactRow icon={Clock} text={club.hours} />
    </Card>
  );
}
