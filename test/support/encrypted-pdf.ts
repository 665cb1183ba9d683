import { createHash } from 'node:crypto';
import { PDFDocument, PDFHexString, PDFRawStream } from 'pdf-lib';

const PASSWORD_PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

function computeMd5(...parts) {
  return createHash('md5').update(Buffer.concat(parts)).digest();
}

/** OpenSSL 3 disables RC4 by default. */
function applyRc4(key, bytes) {
  const state = [...Array(256).keys()];
  let swapIndex = 0;
  function swapState(index, increment) {
    swapIndex = (swapIndex + state[index] + increment) % 256;
    [state[index], state[swapIndex]] = [state[swapIndex], state[index]];
    return state[(state[index] + state[swapIndex]) % 256];
  }
  for (const index of state.keys()) swapState(index, key[index % key.length]);
  swapIndex = 0;
  return Buffer.from(
    bytes.map((byte, index) => byte ^ swapState((index + 1) % 256, 0)),
  );
}

/** Encrypts the streams of a PDF with revision 2 of the standard security handler. */
export async function encryptPdf(bytes, password) {
  const pdf = await PDFDocument.load(bytes);
  const { context } = pdf;
  const paddedPassword = Buffer.concat(
    [Buffer.from(password), PASSWORD_PADDING],
    32,
  );
  const ownerEntry = applyRc4(
    computeMd5(paddedPassword).subarray(0, 5),
    paddedPassword,
  );
  const fileId = computeMd5(bytes);
  const fileKey = computeMd5(
    paddedPassword,
    ownerEntry,
    Buffer.alloc(4, 0xff),
    fileId,
  ).subarray(0, 5);
  for (const [{ objectNumber }, object] of context.enumerateIndirectObjects()) {
    const objectKey = computeMd5(
      fileKey,
      Buffer.from([objectNumber, objectNumber >> 8, 0, 0, 0]),
    ).subarray(0, 10);
    if (object instanceof PDFRawStream)
      object.contents = applyRc4(objectKey, object.contents);
  }
  const toHexString = (buffer) => PDFHexString.of(buffer.toString('hex'));
  context.trailerInfo.ID = context.obj([fileId, fileId].map(toHexString));
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -1,
    O: toHexString(ownerEntry),
    U: toHexString(applyRc4(fileKey, PASSWORD_PADDING)),
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
