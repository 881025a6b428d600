import type {Club} from '@finalka/domain/clubs/schemas';
import Supercluster from 'supercluster';
import {MAX_ZOOM} from '../../../device/shared/mapViewport';
import type {Coordinates, MapViewport} from '../../../device/types/map';

type ClubIndex = Supercluster<{club: Club}>;

export interface ClubCluster extends Coordinates {
  id: string;
  clubs: Club[];
  /** The zoom at which the cluster splits. Null for one club, and for clubs at one address. */
  expansionZoom: number | null;
}

// The radius is in points and exceeds a marker's size, so that markers do not overlap.
const CLUSTER_OPTIONS = {extent: 256, radius: 48, maxZoom: MAX_ZOOM};

export function createClubIndex(clubs: readonly Club[]): ClubIndex {
  return new Supercluster<{club: Club}>(CLUSTER_OPTIONS).load(
    clubs.map(club => ({
      type: 'Feature',
      properties: {club},
      geometry: {type: 'Point', coordinates: [club.lng, club.lat]},
    })),
  );
}

export function listClusters(
  index: ClubIndex,
  {bounds, zoom}: MapViewport,
): ClubCluster[] {
  return index.getClusters(bounds, zoom).map(({properties, geometry}) => {
    const [lng, lat] = geometry.coordinates as [number, number];
    if (!('cluster_id' in properties)) {
      return {
        id: properties.club.id,
        lat,
        lng,
        clubs: [properties.club],
        expansionZoom: null,
      };
    }
    const clusterId = properties.cluster_id;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster-${clusterId}`,
      lat,
      lng,
      clubs: index
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties.club),
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : null,
    };
  });
}
