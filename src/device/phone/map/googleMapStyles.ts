import type {MapStyleElement} from 'react-native-maps';
import {MAP_COLORS} from '../../shared/mapTheme';

function createMapStyle(colors: typeof MAP_COLORS.light): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: colors.land}]},
    {elementType: 'labels.text.fill', stylers: [{color: colors.label}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.land}]},
    {featureType: 'poi', stylers: [{visibility: 'off'}]},
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: colors.road}],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: colors.water}],
    },
  ];
}

export const GOOGLE_MAP_STYLES = {
  light: createMapStyle(MAP_COLORS.light),
  dark: createMapStyle(MAP_COLORS.dark),
};
