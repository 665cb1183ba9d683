import { readFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import { sumBy } from '@shiftlark/domain/common';
import {
  beginText,
  endText,
  PDFHexString,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  showText,
  type Color,
  type PDFPage,
} from 'pdf-lib';
import { isArabicCharacter, splitTextRuns, type TextRun } from './text-runs';

export interface TextStyle {
  size: number;
  color: Color;
}

const LINE_HEIGHT_RATIO = 1.5;
const GLYPH_CODE_LENGTH = 4;

/** Contextual alternates have no code point, so they would be missing from copied text. fontkit mutates the object. */
function createFontFeatures() {
  return { calt: false };
}

async function embedFont(
  page: PDFPage,
  path: string,
  { subset }: { subset: boolean },
) {
  const bytes = await readFile(path);
  const pdfFont = await page.doc.embedFont(bytes, {
    subset,
    features: createFontFeatures(),
  });
  return {
    pdfFont,
    shaper: fontkit.create(bytes),
    key: page.node.newFontDictionary(pdfFont.name, pdfFont.ref),
  };
}

function wrapText(
  text: string,
  maxWidth: number,
  measureLine: (line: string) => number,
): string[] {
  const tokens = text
    .split(/(?= )/)
    .flatMap((word) => (measureLine(word) > maxWidth ? [...word] : word));
  const lines = [];
  let line = '';
  for (const token of tokens) {
    if (line && measureLine(line + token) > maxWidth) {
      lines.push(line);
      line = token.trimStart();
    } else line += token;
  }
  return [...lines, line];
}

/**
 * Returns a function that draws wrapped Unicode text and returns the y coordinate below it.
 * `PDFPage.drawText` applies no font fallback, bidirectional ordering or mark positioning.
 */
export async function createTextWriter(page: PDFPage) {
  page.doc.registerFontkit(fontkit);
  const [regularFont, arabicFont] = await Promise.all([
    // fontkit's subsetter corrupts glyphs of odd byte length, which Inter has.
    embedFont(
      page,
      require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
      { subset: false },
    ),
    embedFont(
      page,
      require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
      { subset: true },
    ),
  ]);

  /** Writes a character that no font has as its code point, so that no part of a name is lost. */
  function escapeMissingCharacters(text: string): string {
    return text
      .normalize('NFC')
      .replace(/\s+/g, ' ')
      .replace(/\p{Bidi_Control}/gu, '')
      .replace(/./gu, (character) => {
        const codePoint = character.codePointAt(0) ?? 0;
        const { shaper } = isArabicCharacter(character)
          ? arabicFont
          : regularFont;
        return shaper.hasGlyphForCodePoint(codePoint)
          ? character
          : `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
      });
  }

  function shapeRun({ text, isArabic }: TextRun, { size }: TextStyle) {
    const font = isArabic ? arabicFont : regularFont;
    return {
      font,
      layout: font.shaper.layout(text, createFontFeatures()),
      scale: size / font.shaper.unitsPerEm,
    };
  }

  function measureLine(line: string, style: TextStyle): number {
    return sumBy(splitTextRuns(line), (run) => {
      const { layout, scale } = shapeRun(run, style);
      return layout.advanceWidth * scale;
    });
  }

  function drawLine(
    line: string,
    style: TextStyle,
    startX: number,
    baselineY: number,
  ): void {
    let x = startX;
    for (const run of splitTextRuns(line)) {
      const { font, layout, scale } = shapeRun(run, style);
      const codes = font.pdfFont.encodeText(run.text).asString();
      const glyphs = layout.positions.map((position, index) => ({
        ...position,
        code: codes.slice(
          index * GLYPH_CODE_LENGTH,
          (index + 1) * GLYPH_CODE_LENGTH,
        ),
      }));
      // fontkit infers the direction from the script, which is wrong for Arabic digits and for punctuation.
      if ((layout.direction === 'rtl') !== run.isRightToLeft) glyphs.reverse();
      page.pushOperators(
        beginText(),
        setFillingColor(style.color),
        setFontAndSize(font.key, style.size),
      );
      for (const { code, xAdvance, xOffset, yOffset } of glyphs) {
        page.pushOperators(
          setTextMatrix(
            1,
            0,
            0,
            1,
            x + xOffset * scale,
            baselineY + yOffset * scale,
          ),
          showText(PDFHexString.of(code)),
        );
        x += xAdvance * scale;
      }
      page.pushOperators(endText());
    }
  }

  return function drawText(
    text: string,
    style: TextStyle,
    { x, y, width }: { x: number; y: number; width: number },
  ): number {
    const lineHeight = style.size * LINE_HEIGHT_RATIO;
    const lines = wrapText(escapeMissingCharacters(text), width, (line) =>
      measureLine(line, style),
    );
    for (const [index, line] of lines.entries())
      drawLine(line, style, x, y - style.size - index * lineHeight);
    return y - lines.length * lineHeight;
  };
}
