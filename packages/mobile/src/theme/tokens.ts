// The design tokens. Sizes are in points.
import {
  COLORS_BY_SCHEME,
  type ColorScheme,
} from '@evenfare/shared/design/colors';

// Each weight is a family of its own, because Android does not select a custom
// font by fontWeight.
function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: 'Regular' | 'Medium' | 'SemiBold' | 'Bold'
) {
  return { fontSize, lineHeight, fontFamily: `Inter-${weight}` };
}

function createShadow(offsetY: number, blurRadius: number, opacity: number) {
  return `0px ${offsetY}px ${blurRadius}px rgba(0, 0, 0, ${opacity})`;
}

const SCHEME_INDEPENDENT_TOKENS = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 },
  radii: {
    card: 10,
    input: 12,
    banner: 12,
    button: 14,
    floating: 16,
    sheet: 22,
    hero: 28,
    round: 999,
  },
  typography: {
    figure: { ...createTextStyle(43, 48, 'Medium'), letterSpacing: -1 },
    display: { ...createTextStyle(32, 38, 'Bold'), letterSpacing: -0.7 },
    title: { ...createTextStyle(20, 26, 'SemiBold'), letterSpacing: -0.3 },
    heading: { ...createTextStyle(18, 24, 'SemiBold'), letterSpacing: -0.2 },
    strong: createTextStyle(16, 22, 'SemiBold'),
    label: createTextStyle(16, 22, 'Medium'),
    body: createTextStyle(16, 22, 'Regular'),
    detail: createTextStyle(14, 20, 'Regular'),
    control: createTextStyle(14, 20, 'Medium'),
    caption: createTextStyle(12, 16, 'Medium'),
    overline: {
      ...createTextStyle(12, 16, 'Medium'),
      letterSpacing: 0.6,
      textTransform: 'uppercase' as const,
    },
  },
  shadows: {
    mapButton: createShadow(2, 4, 0.1),
    floating: createShadow(2, 10, 0.1),
    banner: createShadow(4, 8, 0.12),
    sheet: createShadow(-4, 10, 0.1),
  },
  motion: { bannerMs: 300, progressMs: 500 },
  opacity: { pressed: 0.7, disabled: 0.5 },
  minTargetSize: 44,
  /** Text follows the system's size setting up to this factor. */
  maxFontScale: 2,
};

function createTheme(scheme: ColorScheme) {
  return {
    ...SCHEME_INDEPENDENT_TOKENS,
    scheme,
    colors: COLORS_BY_SCHEME[scheme],
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type ColorName = keyof Theme['colors'];

export const THEMES_BY_SCHEME: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
