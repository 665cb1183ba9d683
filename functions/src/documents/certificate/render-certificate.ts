import {
  DOCUMENT_KIND_LABELS,
  SIGNATURE_VIEW_BOX,
  type Signature,
  type UserDocument,
} from '@shiftlark/domain/documents';
import {
  formatDateWithYear,
  toLocalDate,
  toLocalTime,
} from '@shiftlark/domain/time';
import {
  LineCapStyle,
  LineJoinStyle,
  PageSizes,
  PDFDocument,
  rgb,
  setLineJoin,
  StandardFonts,
} from 'pdf-lib';
import { createTextWriter } from './text-writer';

const MARGIN = 56;
const TEXT_COLOR = rgb(0.07, 0.09, 0.15);
const PRIMARY_COLOR = rgb(0.15, 0.39, 0.92);
const OUTLINE_COLOR = rgb(0.82, 0.84, 0.86);
const LABEL_STYLE = { size: 10, color: rgb(0.35, 0.38, 0.44) };
const VALUE_STYLE = { size: 12, color: TEXT_COLOR };
const SIGNATURE_BOX_HEIGHT = 120;
const SIGNATURE_PADDING = 14;

export async function renderCertificate(
  document: Pick<UserDocument, 'id' | 'kind' | 'title' | 'issuedAt'>,
  signature: Signature,
  timezone: string,
): Promise<Uint8Array> {
  const { signedAt, signedName, strokePath } = signature;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`Signing certificate: ${document.title}`);
  pdf.setProducer('Shiftlark');
  pdf.setLanguage('en-GB');
  pdf.setCreationDate(new Date(signedAt));

  const page = pdf.addPage(PageSizes.A4);
  const drawText = await createTextWriter(page);
  const column = { x: MARGIN, width: page.getWidth() - 2 * MARGIN };
  const heading = {
    x: MARGIN,
    font: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const topY = page.getHeight() - MARGIN;
  page.drawText('Shiftlark', {
    ...heading,
    y: topY - 13,
    size: 13,
    color: PRIMARY_COLOR,
  });
  page.drawText('Signing certificate', {
    ...heading,
    y: topY - 46,
    size: 26,
    color: TEXT_COLOR,
  });
  let y = topY - 76;

  const fields = {
    Document: document.title,
    Issued: `${DOCUMENT_KIND_LABELS[document.kind]}, ${formatDateWithYear(document.issuedAt)}`,
    Employer: signature.orgName,
    Employee: signature.userName,
    Account: signature.userEmail,
    'Name typed': signedName,
    Signed: `${formatDateWithYear(toLocalDate(signedAt, timezone))} at ${toLocalTime(signedAt, timezone)}, ${timezone} (${signedAt.slice(0, 19).replace('T', ' ')} UTC)`,
    'SHA-256 of the signed file': signature.fileSha256,
  };
  for (const [label, value] of Object.entries(fields)) {
    y = drawText(label, LABEL_STYLE, { ...column, y });
    y = drawText(value, VALUE_STYLE, { ...column, y }) - 12;
  }

  y =
    drawText(
      strokePath ? 'Signature (drawn)' : 'Signature (typed)',
      LABEL_STYLE,
      { ...column, y },
    ) - 4;
  page.drawRectangle({
    ...column,
    y: y - SIGNATURE_BOX_HEIGHT,
    height: SIGNATURE_BOX_HEIGHT,
    borderColor: OUTLINE_COLOR,
    borderWidth: 1,
  });
  const signatureOrigin = {
    x: MARGIN + SIGNATURE_PADDING,
    y: y - SIGNATURE_PADDING,
  };
  if (strokePath) {
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
    page.drawSvgPath(strokePath, {
      ...signatureOrigin,
      scale:
        (SIGNATURE_BOX_HEIGHT - 2 * SIGNATURE_PADDING) /
        SIGNATURE_VIEW_BOX.height,
      borderColor: TEXT_COLOR,
      borderWidth: 4,
      borderLineCap: LineCapStyle.Round,
    });
  } else {
    drawText(
      signedName,
      { size: 18, color: TEXT_COLOR },
      { ...signatureOrigin, width: column.width - 2 * SIGNATURE_PADDING },
    );
  }

  drawText(
    `The employee signed this document electronically in the Shiftlark app, using the account above. The time is the server’s. The SHA-256 identifies the exact file that was signed: any change to the file gives a different value. Reference: ${document.id}`,
    LABEL_STYLE,
    { ...column, y: y - SIGNATURE_BOX_HEIGHT - 20 },
  );
  return pdf.save();
}
