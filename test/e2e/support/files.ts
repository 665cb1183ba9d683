/** Presses the button of an attachment field and answers its file chooser with `files`. */
export async function attachFile(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(files);
}

/** An APP1 segment whose only EXIF field is orientation 6: rotate 90 degrees clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** Returns a noisy 4000x3000 JPEG that displays as 3000x4000, as a phone held upright stores it. */
export async function createRotatedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 4000,
      height: 3000,
    });
    const tile = new ImageData(
      crypto.getRandomValues(new Uint8ClampedArray(4 * 100 * 100)),
      100,
    );
    for (let index = 0; index < 1200; index += 1) {
      canvas
        .getContext('2d')
        .putImageData(tile, (index % 40) * 100, Math.floor(index / 40) * 100);
    }
    return canvas.toDataURL('image/jpeg', 0.9);
  });
  const bytes = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([bytes.subarray(0, 2), EXIF_SEGMENT, bytes.subarray(2)]);
}

/** Returns the RGBA value at (100, 100) of the only page in the PDF viewer. */
export function readPagePixel(page) {
  return page
    .locator('.page canvas')
    .evaluate((canvas) => [
      ...canvas.getContext('2d').getImageData(100, 100, 1, 1).data,
    ]);
}
