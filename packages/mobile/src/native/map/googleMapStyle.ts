// Gives the Google map the colors of our own map.
import type { ColorScheme } from '@evenfare/shared/design/colors';
import { getMapPalette } from '@evenfare/shared/design/mapPalette';
import type { MapStyleElement } from 'react-native-maps';

export function buildGoogleMapStyle(scheme: ColorScheme): MapStyleElement[] {
  const palette = getMapPalette(scheme);
  const colorRules = [
    ['all', 'geometry', palette.land],
    ['all', 'labels.text.fill', palette.label],
    ['all', 'labels.text.stroke', palette.land],
    ['administrative.locality', 'labels.text.fill', palette.strongLabel],
    ['landscape.man_made', 'geometry.stroke', palette.buildingOutline],
    ['poi', 'labels.text.fill', palette.landmarkLabel],
    ['poi.park', 'geometry', palette.park],
    ['road', 'geometry.fill', palette.street],
    ['road', 'geometry.stroke', palette.streetCasing],
    ['road.arterial', 'geometry.fill', palette.mainRoad],
    ['road.arterial', 'geometry.stroke', palette.mainRoadCasing],
    ['road.highway', 'geometry.fill', palette.motorway],
    ['road.highway', 'geometry.stroke', palette.motorwayCasing],
    ['transit.line', 'geometry', palette.rail],
    ['transit.station.airport', 'geometry', palette.aeroway],
    ['water', 'geometry', palette.water],
  ];
  const hiddenRules = [
    ['all', 'labels.icon'],
    ['poi.business', 'labels'],
  ];
  return [
    ...colorRules.map(([featureType, elementType, color]) => ({
      featureType,
      elementType,
      stylers: [{ color }],
    })),
    ...hiddenRules.map(([featureType, elementType]) => ({
      featureType,
      elementType,
      stylers: [{ visibility: 'off' }],
    })),
  ];
}
