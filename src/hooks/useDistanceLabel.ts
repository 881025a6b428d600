import {getDistanceKm} from '@finalka/domain/clubs/distance';
import type {Coordinates} from '@finalka/domain/clubs/schemas';
import {useTranslation} from 'react-i18next';
import {usePositionStore} from '../store/positionStore';
import {formatDecimal, formatInteger} from '../utils/format';

const MIN_DISTANCE_KM = 0.1;
const MIN_ROUNDED_DISTANCE_KM = 10;

/** "1.4 km", or null until the Clubs tab has read the position. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const {t} = useTranslation();
  const {position} = usePositionStore();
  if (!position) {
    return null;
  }
  const distanceKm = Math.max(
    getDistanceKm(position, destination),
    MIN_DISTANCE_KM,
  );
  const format =
    distanceKm < MIN_ROUNDED_DISTANCE_KM ? formatDecimal : formatInteger;
  return t('clubs.distance', {distance: format(distanceKm)});
}
