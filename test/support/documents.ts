import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { drawObject, PageSizes, PDFDocument, scale } from 'pdf-lib';

/** Returns a PDF with unique bytes, whose page N has the text `{text} page N`. */
export async function createPdf({ pageCount = 1, text = 'Terms' } = {}) {
  const pdf = await PDFDocument.create();
  pdf.setSubject(randomUUID());
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf
      .addPage(PageSizes.A4)
      .drawText(`${text} page ${pageNumber}`, { x: 60, y: 760 });
  }
  return Buffer.from(await pdf.save());
}

/** Returns a PDF whose page is a black CCITT Group 4 image, as a scanner encodes it. */
export async function createScannedPdf() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  // Each 1 bit codes a white row, and Decode inverts it.
  const image = pdf.context.stream(Buffer.alloc(8, 0xff), {
    Subtype: 'Image',
    Width: 64,
    Height: 64,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Decode: [1, 0],
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 64, Rows: 64 },
  });
  page.pushOperators(
    scale(...PageSizes.A4),
    drawObject(page.node.newXObject('Scan', pdf.context.register(image))),
  );
  return Buffer.from(await pdf.save());
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Returns an 8-bit greyscale PNG of a horizontal gradient. */
export function createPng({ width = 240, height = 180 } = {}) {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodePngChunk(
      'IHDR',
      Buffer.concat([
        encodeUint32(width),
        encodeUint32(height),
        Buffer.from([8, 0, 0, 0, 0]),
      ]),
    ),
    // Filter type 1 adds each byte to the pixel on its left.
    encodePngChunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height, 1))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Uploads `bytes`, by default a PDF, and returns the upload id. */
export async function uploadTestFile(api, bytes = createPdf()) {
  const uploadId = randomUUID();
  await api.uploadFile({ uploadId }, { bytes: await bytes });
  return uploadId;
}

export async function addTestDocument(user, { bytes, ...fields } = {}) {
  return user.api.addDocument({
    id: randomUUID(),
    kind: 'right_to_work',
    title: 'Passport',
    expiresAt: null,
    uploadId: await uploadTestFile(user.api, bytes),
    ...fields,
  });
}

/** Issues a contract, or with `kind: 'payslip'` a payslip. */
export async function issueTestDocument(
  admin,
  user,
  { bytes, ...fields } = {},
) {
  return admin.api.issueDocument({
    id: randomUUID(),
    userId: user.id,
    kind: 'contract',
    title: fields.kind === 'payslip' ? 'December 2026' : 'Employment contract',
    issuedAt: '2026-12-28',
    uploadId: await uploadTestFile(admin.api, bytes),
    ...fields,
  });
}

export async function issueTestPolicy(admin, { bytes, ...fields } = {}) {
  return admin.api.issuePolicy(
    {
      id: randomUUID(),
      title: 'Fire safety policy',
      siteId: null,
      requiresSignature: true,
      uploadId: await uploadTestFile(admin.api, bytes),
      ...fields,
    },
    { timeout: 60_000 },
  );
}

export function signTestDocument(user, documentId, fields = {}) {
  return user.api.signDocument({
    documentId,
    signedName: user.name,
    strokePath: null,
    ...fields,
  });
}
