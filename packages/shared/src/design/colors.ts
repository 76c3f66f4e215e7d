// The color tokens of the phone app, the follower page, the maps and the receipt.

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  canvas: '#FCFCFC',
  inset: '#F2F2F7',
  raised: '#FFFFFF',
  ink: '#1C1C1C',
  muted: '#6A6A6A',
  accent: '#0761E0',
  accentFill: '#0761E0',
  positive: '#157D27',
  caution: '#A05A00',
  danger: '#D21F15',
  dangerFill: '#D21F15',
  /** Text on accentFill, dangerFill and the hero gradient. */
  onFill: '#FFFFFF',
  outline: '#8A8A8F',
  rule: '#D9D9D9',
  star: '#B18503',
  accentWash: '#F2F8FF',
  positiveWash: '#E8F5E9',
  cautionWash: '#FFF3E0',
  dangerWash: '#FFEBEA',
  heroStart: '#111111',
  heroEnd: '#333333',
  heroMuted: '#C7C7CC',
  scrim: 'rgba(0, 0, 0, 0.4)',
  mapLand: '#F2F2F7',
  mapStreet: '#FFFFFF',
  mapMainRoad: '#E5E5EA',
  mapWater: '#CFE3F7',
  mapPark: '#E1EEDF',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  canvas: '#1C1C1E',
  inset: '#2C2C2E',
  raised: '#3A3A3C',
  ink: '#FFFFFF',
  muted: '#AEAEB2',
  accent: '#5AABFF',
  accentFill: '#0B70F0',
  positive: '#30D158',
  caution: '#FFD60A',
  danger: '#FF7F77',
  dangerFill: '#DC2A20',
  onFill: '#FFFFFF',
  outline: '#8E8E93',
  rule: '#48484A',
  star: '#FFD60A',
  accentWash: '#14294A',
  positiveWash: '#1A3A1A',
  cautionWash: '#3A2A10',
  dangerWash: '#3A1A1A',
  heroStart: '#111111',
  heroEnd: '#333333',
  heroMuted: '#C7C7CC',
  scrim: 'rgba(0, 0, 0, 0.4)',
  mapLand: '#1C1C1E',
  mapStreet: '#2C2C2E',
  mapMainRoad: '#3A3A3C',
  mapWater: '#0F1E30',
  mapPark: '#1A2A1E',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
