import type { Site } from '../org';

/** Converts `04:a2:3b`, `04 A2 3B` or `0x04a23b` to `04A23B`. The result is not validated. */
export function normalizePlateId(text: string): string {
  return text
    .trim()
    .replace(/^0x/i, '')
    .replace(/[\s:.-]/g, '')
    .toUpperCase();
}

/** A normalised NFC tag id has 4 to 10 bytes. */
export function isValidPlateId(plateId: string): boolean {
  return /^([\dA-F]{2}){4,10}$/.test(plateId);
}

export function hasPlate(
  site: Pick<Site, 'plateIds'>,
  plateId: string,
): boolean {
  return site.plateIds.includes(normalizePlateId(plateId));
}
