// The Evenfare mark: a route that draws a lowercase "e" and ends at a dot.
import { COLORS_BY_SCHEME } from './colors.ts';

/** Stroke `path` with round caps and joins over a rounded square. */
export const BRAND_MARK = {
  size: 64,
  cornerRadius: 15,
  path: 'M26.5 32H48A16 16 0 1 0 33.4 47.94M44 42.6h.01',
  strokeWidth: 6.5,
  backgroundColor: COLORS_BY_SCHEME.light.accentFill,
  strokeColor: COLORS_BY_SCHEME.light.onFill,
};

/** A standalone SVG document. App icons pass 0 because the system masks them. */
export function buildBrandMarkSvg(
  cornerRadius = BRAND_MARK.cornerRadius
): string {
  const { size, path, strokeWidth, backgroundColor, strokeColor } = BRAND_MARK;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">` +
    `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${backgroundColor}"/>` +
    `<path d="${path}" fill="none" stroke="${strokeColor}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>` +
    '</svg>'
  );
}
