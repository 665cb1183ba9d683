import { normalizeSearchText } from '@shiftlark/domain/common';
import {
  breakTextIntoLines,
  PageSizes,
  PDFDocument,
  rgb,
  StandardFonts,
} from 'pdf-lib';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 52;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BODY_SIZE = 14;
const BRAND_COLOR = rgb(0.05, 0.36, 0.38);
const BAND_COLOR = rgb(0.91, 0.95, 0.95);

/** The standard PDF fonts lack most diacritics, so names are printed in ASCII capitals, as payroll systems do. */
export function formatPayrollName(name: string): string {
  return normalizeSearchText(name).toUpperCase();
}

/** Lays out blocks from top to bottom on A4 pages with the employer's letterhead. */
export async function createPageWriter(orgName: string, title: string) {
  const pdf = await PDFDocument.create();
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  let y = 0;

  function reserveHeight(height: number, followingHeight = 0) {
    if (y - height - followingHeight < MARGIN) {
      const page = pdf.addPage(PageSizes.A4);
      page.drawRectangle({
        x: 0,
        y: PAGE_HEIGHT - 64,
        width: PAGE_WIDTH,
        height: 64,
        color: BRAND_COLOR,
      });
      page.drawText(orgName, {
        x: MARGIN,
        y: PAGE_HEIGHT - 39,
        size: 18,
        font: boldFont,
        color: rgb(1, 1, 1),
      });
      y = PAGE_HEIGHT - 84;
    }
    y -= height;
    return pdf.getPage(pdf.getPageCount() - 1);
  }

  function addHeading(text: string, size = 16): void {
    reserveHeight(size + 20, 50).drawText(text, {
      x: MARGIN,
      y,
      size,
      font: boldFont,
      color: BRAND_COLOR,
    });
    y -= 4;
  }

  function addParagraph(text: string): void {
    for (const line of breakTextIntoLines(text, [' '], TEXT_WIDTH, (word) =>
      regularFont.widthOfTextAtSize(word, BODY_SIZE),
    )) {
      reserveHeight(21).drawText(line, {
        x: MARGIN,
        y,
        size: BODY_SIZE,
        font: regularFont,
      });
    }
  }

  function addRow(label: string, value: string, isTotal = false): void {
    const page = reserveHeight(isTotal ? 30 : 23);
    const font = isTotal ? boldFont : regularFont;
    if (isTotal)
      page.drawRectangle({
        x: MARGIN - 8,
        y: y - 8,
        width: TEXT_WIDTH + 16,
        height: 26,
        color: BAND_COLOR,
      });
    page.drawText(label, { x: MARGIN, y, size: BODY_SIZE, font });
    page.drawText(value, {
      x: PAGE_WIDTH - MARGIN - font.widthOfTextAtSize(value, BODY_SIZE),
      y,
      size: BODY_SIZE,
      font,
    });
  }

  addHeading(title, 24);
  return { addHeading, addParagraph, addRow, savePdf: () => pdf.save() };
}
