// The receipt's fonts. pdfkit has no fallback font and draws a missing glyph as
// a box, so all text is checked against the font first.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

function readFontFile(fileName: string): Buffer {
  return readFileSync(
    require.resolve(`@evenfare/shared/assets/fonts/${fileName}`)
  );
}

// Bytes rather than parsed fonts: fontkit caches each glyph's code points, so a
// font shared between documents would corrupt the text extracted from later ones.
export const FONT_FILES = {
  regular: readFontFile('Inter-Regular.ttf'),
  strong: readFontFile('Inter-SemiBold.ttf'),
};

const supportedCodePoints = new Set(
  (createFont(FONT_FILES.regular) as Font).characterSet
);

function isSupported(character: string): boolean {
  return supportedCodePoints.has(character.codePointAt(0) ?? 0);
}

/**
 * Removes control characters and unsupported symbols such as emoji. Returns null
 * if a letter or digit is unsupported, or if nothing remains.
 */
export function convertToPrintable(text: string): string | null {
  const characters = Array.from(
    text.normalize('NFC').replace(/\s/g, ' ').replace(/\p{C}/gu, '')
  );
  const losesMeaning = characters.some(
    character => /[\p{L}\p{N}]/u.test(character) && !isSupported(character)
  );
  if (losesMeaning) {
    return null;
  }
  const printableText = characters.filter(isSupported).join('');
  return printableText.replace(/ +/g, ' ').trim() || null;
}
