import {useNavigation} from '@react-navigation/native';
import Building from 'iconsax-react-nativejs/dist/esm/Building';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {IconWell} from '../../../components/IconWell';
import {Text} from '../../../components/Text';

export function ClubShortcuts({clubId}: {clubId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shortcuts = [
    {
      name: 'scanner',
      icon: Scan,
      tone: 'lime',
      onPress: () => navigation.navigate('Scanner'),
    },
    {
      name: 'analytics',
      icon: Chart,
      tone: 'violet',
      onPress: () => navigation.navigate('ClubAnalytics', {clubId}),
    },
    {
      name: 'club',
      icon: Building,
      tone: 'neutral',
      onPress: () => navigation.navigate('ClubForm', {clubId}),
    },
  ] as const;

  return (
    <View className="flex-row gap-2">
      {shortcuts.map(({name, icon, tone, onPress}) => (
        <Card
          key={name}
          className="flex-1 items-center gap-2 px-1 py-3"
          onPress={onPress}>
          <IconWell icon={icon} tone={tone} />
          <Text variant="captionStrong" className="text-center">
            {t(`manage.shortcuts.${name}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}
