import type {Club} from '@finalka/domain/clubs/schemas';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapMarker, MapViewport} from '../../../device/types/map';
import {createClubIndex, listClusters, type ClubCluster} from './clusters';

interface ClubMarkers {
  clusters: ClubCluster[];
  markers: MapMarker[];
}

export function useClubMarkers(
  clubs: readonly Club[],
  viewport: MapViewport | null,
  selectedClubIds: string[],
): ClubMarkers {
  const {t} = useTranslation();
  const index = useMemo(() => createClubIndex(clubs), [clubs]);

  return useMemo(() => {
    const clusters = viewport ? listClusters(index, viewport) : [];
    const markers = clusters.map(({id, lat, lng, clubs: members}) => ({
      id,
      lat,
      lng,
      clubCount: members.length,
      isSelected: members.every(club => selectedClubIds.includes(club.id)),
      accessibilityLabel:
        members.length === 1 && members[0]
          ? members[0].name
          : t('clubs.clubCount', {count: members.length}),
    }));
    return {clusters, markers};
  }, [index, viewport, selectedClubIds, t]);
}
