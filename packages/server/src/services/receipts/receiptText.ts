// The receipt's colors and text styles.
import { COLORS_BY_SCHEME } from '@evenfare/shared/design/colors';

export const COLORS = COLORS_BY_SCHEME.light;

const LINE_GAP = 1.5;

const TEXT_STYLES = {
  figure: { font: 'strong', size: 28, color: COLORS.ink },
  title: { font: 'strong', size: 18, color: COLORS.ink },
  total: { font: 'strong', size: 11, color: COLORS.ink },
  strong: { font: 'strong', size: 9.5, color: COLORS.ink },
  body: { font: 'regular', size: 9.5, color: COLORS.ink },
  detail: { font: 'regular', size: 9, color: COLORS.muted },
  heading: { font: 'strong', size: 8.5, color: COLORS.accent },
  footnote: { font: 'regular', size: 7.5, color: COLORS.muted },
  marker: { font: 'strong', size: 6.5, color: COLORS.onFill },
};

// Parsing these OpenType features triples a receipt's CPU time, and `calt` turns
// "->" into an arrow. fontkit accepts this object form; pdfkit's types omit it.
const SHAPING_DISABLED = Object.fromEntries(
  ['calt', 'ccmp', 'dnom', 'frac', 'kern', 'locl', 'mark', 'mkmk', 'numr'].map(
    tag => [tag, false]
  )
) as unknown as PDFKit.Mixins.OpenTypeFeatures[];
const COMBINING_MARK = /\p{M}/u;

interface TextBox {
  x: number;
  y: number;
  width: number;
  style: keyof typeof TEXT_STYLES;
  align?: 'center' | 'right';
  maxLineCount?: number;
}

/** Truncates with an ellipsis, so it never adds a page. Returns the y below the text. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  { x, y, width, style, align, maxLineCount = 1 }: TextBox
): number {
  const { font, size, color } = TEXT_STYLES[style];
  document.font(font).fontSize(size).fillColor(color);
  const lineHeight = document.currentLineHeight(true) + LINE_GAP;
  document.text(text, x, y, {
    width,
    align,
    lineGap: LINE_GAP,
    height: lineHeight * maxLineCount,
    ellipsis: true,
    features: COMBINING_MARK.test(text) ? undefined : SHAPING_DISABLED,
  });
  return document.y;
}
