// The colors of every map: the map tokens, and the shades derived from them.
import { COLORS_BY_SCHEME, type ColorScheme } from './colors.ts';

export const ROUTE_WIDTH = 4;
export const ROUTE_CASING_WIDTH = 7.5;

const DETAIL_COLORS_BY_SCHEME = {
  light: {
    building: '#E8E8EF',
    buildingOutline: '#DEDEE6',
    aeroway: '#E6E7F0',
    streetCasing: '#E3E3EA',
    mainRoadCasing: '#D3D3DC',
    motorway: '#D5D8E3',
    motorwayCasing: '#BFC3D2',
    rail: '#CFCFD8',
    landmarkLabel: '#4A6489',
  },
  dark: {
    building: '#232326',
    buildingOutline: '#29292D',
    aeroway: '#232429',
    streetCasing: '#19191B',
    mainRoadCasing: '#171719',
    motorway: '#494B54',
    motorwayCasing: '#151517',
    rail: '#38383D',
    landmarkLabel: '#8FA9CC',
  },
};

export function getMapPalette(scheme: ColorScheme) {
  const colors = COLORS_BY_SCHEME[scheme];
  return {
    land: colors.mapLand,
    water: colors.mapWater,
    park: colors.mapPark,
    street: colors.mapStreet,
    mainRoad: colors.mapMainRoad,
    label: colors.muted,
    strongLabel: colors.ink,
    route: colors.accent,
    routeCasing: colors.canvas,
    secondaryRoute: colors.outline,
    ...DETAIL_COLORS_BY_SCHEME[scheme],
  };
}

export type MapPalette = ReturnType<typeof getMapPalette>;
