import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useAddFavourite, useRemoveFavourite} from '../../../hooks/useClubs';

export function FavouriteButton({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const addFavourite = useAddFavourite();
  const removeFavourite = useRemoveFavourite();
  const toggleFavourite = club.isFavourite ? removeFavourite : addFavourite;
  return (
    <IconButton
      variant="outline"
      icon={Heart}
      iconVariant={club.isFavourite ? 'Bold' : 'Linear'}
      iconColor={club.isFavourite ? 'error' : undefined}
      label={t(
        club.isFavourite ? 'clubs.favourites.remove' : 'clubs.favourites.add',
      )}
      isLoading={addFavourite.isPending || removeFavourite.isPending}
      onPress={() => toggleFavourite.mutate({params: {id: club.id}})}
    />
  );
}
