import type { SiteSettings } from '@shiftlark/domain/org';

export type Coordinates = Pick<SiteSettings, 'lat' | 'lng'>;

const DECIMAL = String.raw`-?\d+\.\d+`;
/** In order of precision: a Google Maps link has its pin after `!3d` and only the centre of the view after `@`. */
const LINK_PATTERNS = [
  `!3d(${DECIMAL})!4d(${DECIMAL})(?!.*!3d)`,
  `mlat=(${DECIMAL})&mlon=(${DECIMAL})`,
  `[@=/](${DECIMAL})(?:,|%2C|/)\\+?(${DECIMAL})`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Degrees with at least three decimal places (about 100 m), or with minutes and optional seconds. */
const ANGLE = String.raw`([-+]?)(?:(\d+[.,]\d{3,})°?|(\d+)° ?([\d.]+)['′’](?: ?([\d.]+)["″”])?)`;
const PAIR_PATTERN = new RegExp(
  `^\\(?${ANGLE} ?([NS]?)[,; ]+${ANGLE} ?([EW]?)\\)?$`,
  'i',
);

function toDegrees([
  sign,
  decimal,
  degrees,
  minutes,
  seconds,
  hemisphere = '',
]: (string | undefined)[]): number {
  const magnitude = decimal
    ? Number(decimal.replace(',', '.'))
    : Number(degrees) + Number(minutes) / 60 + Number(seconds ?? 0) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

/** Parses `53.4808, -2.2426`, `53°28'50.9"N 2°14'33.4"W` or a map link. Latitude is first. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const cleanText = text.replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
  const linkMatch =
    cleanText.includes('://') &&
    LINK_PATTERNS.map((pattern) => pattern.exec(cleanText)).find(Boolean);
  const match = PAIR_PATTERN.exec(
    linkMatch ? linkMatch.slice(1).join(' ') : cleanText,
  );
  if (!match) return undefined;
  const [lat, lng] = [toDegrees(match.slice(1, 7)), toDegrees(match.slice(7))];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Tests a bounding box, which detects swapped values and most missing minus signs. */
export function isNearUnitedKingdom({ lat, lng }: Coordinates): boolean {
  return lat >= 49 && lat <= 61 && lng >= -9 && lng <= 1.8;
}
