import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDocument, PDFName } from 'pdf-lib';

function lookUpPath(dictionary, ...keys) {
  return keys.reduce(
    (node, key) => node.lookup(typeof key === 'string' ? PDFName.of(key) : key),
    dictionary,
  );
}

function decodeStream(stream) {
  return Buffer.from(decodePDFRawStream(stream).decode());
}

/** Returns a function that maps a glyph code to its text, or to a space if the embedded glyph has no outline. */
function createGlyphDecoder(font) {
  const unicodeTable = decodeStream(lookUpPath(font, 'ToUnicode'))
    .toString()
    .split('beginbfchar')[1];
  const program = fontkit.create(
    decodeStream(
      lookUpPath(font, 'DescendantFonts', 0, 'FontDescriptor', 'FontFile2'),
    ),
  );
  return (code) => {
    if (program.getGlyph(parseInt(code, 16)).path.commands.length === 0)
      return ' ';
    const [, utf16Hex] = new RegExp(`^<${code}> <(\\w*)>`, 'im').exec(
      unicodeTable,
    );
    return Buffer.from(utf16Hex, 'hex').swap16().toString('utf16le');
  };
}

/** Returns the first page's text in embedded fonts, in drawing order. */
export async function extractVisibleText(bytes) {
  const pdf = await PDFDocument.load(bytes);
  const { node } = pdf.getPage(0);
  const fonts = lookUpPath(node, 'Resources', 'Font');
  const decodersByFontKey = new Map(
    fonts
      .keys()
      .filter((key) => lookUpPath(fonts, key, 'ToUnicode'))
      .map((key) => [key.asString(), createGlyphDecoder(fonts.lookup(key))]),
  );
  const content = node
    .Contents()
    .asArray()
    .map((reference) => decodeStream(pdf.context.lookup(reference)))
    .join('');
  let decodeGlyph;
  let text = '';
  for (const [, fontKey, code] of content.matchAll(
    /(\/\S+) \d+ Tf|<(\w+)> Tj/g,
  )) {
    if (fontKey) decodeGlyph = decodersByFontKey.get(fontKey);
    else text += decodeGlyph?.(code) ?? '';
  }
  return text;
}
