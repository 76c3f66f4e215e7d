// The map markers as SVG documents, sized in points. Web maps use them
// directly, and the phone's marker images are rendered from them.
import { COLORS_BY_SCHEME, type ColorScheme } from './colors.ts';

const CAR_COLORS_BY_SCHEME = {
  light: {
    body: '#23262D',
    panel: '#383D48',
    glass: '#A9C4E4',
    rim: '#FFFFFF',
  },
  dark: { body: '#DCE0E8', panel: '#FAFBFD', glass: '#27303E', rim: '#0C0C0E' },
};

const CAR_BODY_PATH =
  'M20 3c3.6 0 6.9 1.3 7.4 5 .2 1.6.2 3.4.1 5.5v12c.2 2.2.2 4.4-.1 6.6-.5 3.7-3.2 4.9-7.4 4.9s-6.9-1.2-7.4-4.9c-.3-2.2-.3-4.4-.1-6.6v-12c-.1-2.1-.1-3.9.1-5.5.5-3.7 3.8-5 7.4-5z';

function wrapSvg(size: number, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">${elements.join('')}</svg>`;
}

/** A car seen from above, pointing north. */
export function buildCarSvg(scheme: ColorScheme): string {
  const { body, panel, glass, rim } = CAR_COLORS_BY_SCHEME[scheme];
  return wrapSvg(40, [
    `<path d="${CAR_BODY_PATH}" stroke="#000" stroke-width="4.5" opacity=".1"/>`,
    `<path d="${CAR_BODY_PATH}" stroke="${rim}" stroke-width="2"/>`,
    `<path d="M12.6 14.2l-1.7.7M27.4 14.2l1.7.7" stroke="${body}" stroke-width="1.5" stroke-linecap="round"/>`,
    `<path d="${CAR_BODY_PATH}" fill="${body}"/>`,
    `<path d="M17.2 4.7q2.8-.8 5.6 0l2 6.1q-4.8-1.7-9.6 0zM15.6 18q4.4-1 8.8 0v9q-4.4.7-8.8 0z" fill="${panel}"/>`,
    `<path d="M14 12.4q6-3 12 0l-1.4 5q-4.6-1.2-9.2 0zM15.6 27.7q4.4.8 8.8 0l.7 3.9q-5.1 2.2-10.2 0zM13.5 15l1.2 3.4v8.2l-1.1 2.4zM26.5 15l-1.2 3.4v8.2l1.1 2.4z" fill="${glass}"/>`,
    '<path d="M13.9 7.2q.6-1.7 2.1-2.4M26.1 7.2q-.6-1.7-2.1-2.4" fill="none" stroke="#8CC4FF" stroke-width="1.1" stroke-linecap="round"/>',
    '<path d="M14.4 34.4q5.6 3 11.2 0" fill="none" stroke="#FF453A" stroke-linecap="round"/>',
  ]);
}

export function buildRiderSvg(scheme: ColorScheme): string {
  const { accent, accentFill, onFill } = COLORS_BY_SCHEME[scheme];
  return wrapSvg(20, [
    `<circle cx="10" cy="10" r="10" fill="${accent}" opacity=".25"/>`,
    `<circle cx="10" cy="10" r="6.5" fill="${onFill}"/>`,
    `<circle cx="10" cy="10" r="5" fill="${accentFill}"/>`,
  ]);
}

export type PinSymbol =
  { kind: 'pickup' | 'destination' } | { kind: 'stop'; stopNumber: number };

/** Like the other markers, a pin marks the point at the center of its image. */
export function buildPinSvg(pin: PinSymbol, scheme: ColorScheme): string {
  const colors = COLORS_BY_SCHEME[scheme];
  const shadow = '<circle cx="14" cy="15" r="12" opacity=".14"/>';
  switch (pin.kind) {
    case 'pickup':
      return wrapSvg(28, [
        shadow,
        `<circle cx="14" cy="14" r="10" fill="${colors.accentFill}" stroke="${colors.onFill}" stroke-width="2"/>`,
        `<circle cx="14" cy="14" r="3.5" fill="${colors.onFill}"/>`,
      ]);
    case 'stop':
      return wrapSvg(28, [
        shadow,
        `<circle cx="14" cy="14" r="10" fill="${colors.ink}" stroke="${colors.canvas}" stroke-width="2"/>`,
        `<text x="14" y="18.3" fill="${colors.canvas}" font-family="Inter,sans-serif" font-size="12" font-weight="700" text-anchor="middle">${pin.stopNumber}</text>`,
      ]);
    case 'destination':
      return wrapSvg(72, [
        '<ellipse cx="36" cy="36" rx="5.5" ry="2.2" opacity=".22"/>',
        `<path d="M36 36c-3-6-12-12.5-12-21a12 12 0 0 1 24 0c0 8.5-9 15-12 21z" fill="${colors.dangerFill}" stroke="${colors.onFill}" stroke-width="2" stroke-linejoin="round"/>`,
        `<circle cx="36" cy="15" r="4.2" fill="${colors.onFill}"/>`,
      ]);
  }
}
