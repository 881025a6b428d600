import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon} from './Icon';
import {AccentGradient} from './internal/AccentGradient';
import {getInitials} from './internal/getInitials';
import {Text} from './Text';

const TEXT_VARIANTS_BY_SIZE = {
  32: 'captionStrong',
  40: 'smallStrong',
  44: 'smallStrong',
  56: 'bodyStrong',
  64: 'title3',
  72: 'title3',
  96: 'headline',
} as const;

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof TEXT_VARIANTS_BY_SIZE;
  hasRing?: boolean;
}

/** Decorative: show the name beside it. Initials remain while the photo loads or if it fails. */
export function Avatar({
  name,
  photoUrl,
  size = 40,
  hasRing = false,
}: AvatarProps): ReactElement {
  const initials = getInitials(name);
  const fallback = initials ? (
    <Text
      variant={TEXT_VARIANTS_BY_SIZE[size]}
      tone={hasRing ? 'primary' : 'secondary'}
      allowFontScaling={false}>
      {initials}
    </Text>
  ) : (
    <Icon icon={Profile} size={size / 2} tone="secondary" />
  );

  return (
    <View
      aria-hidden
      className={twMerge('overflow-hidden rounded-full', hasRing && 'p-0.5')}
      style={{width: size, height: size}}>
      {hasRing && <AccentGradient />}
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-well">
        {fallback}
        {photoUrl ? (
          <Image
            key={photoUrl}
            source={{uri: photoUrl}}
            className="absolute inset-0"
          />
        ) : null}
      </View>
    </View>
  );
}
