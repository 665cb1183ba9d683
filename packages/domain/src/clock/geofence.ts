import type { Site } from '../org';
import type { Position } from './types';

const EARTH_RADIUS_M = 6_371_000;
export const MAX_ALLOWED_DISTANCE_M = 300;

type Coordinates = Pick<Position, 'lat' | 'lng'>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function calculateHaversineDistanceM(
  from: Coordinates,
  to: Coordinates,
): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The allowed distance is `min(radiusM + accuracyM, MAX_ALLOWED_DISTANCE_M)`. */
export function checkGeofence({
  site,
  position,
}: {
  site: Pick<Site, 'lat' | 'lng' | 'radiusM'>;
  position: Position;
}): { isInside: boolean; distanceM: number } {
  const distanceM = Math.round(calculateHaversineDistanceM(site, position));
  const allowedDistanceM = Math.min(
    site.radiusM + position.accuracyM,
    MAX_ALLOWED_DISTANCE_M,
  );
  return { isInside: distanceM <= allowedDistanceM, distanceM };
}

/** `420 m`, `1 km`, `1.2 km` or `35 km` */
export function formatDistance(distanceM: number): string {
  if (distanceM < 1000) return `${distanceM} m`;
  return `${Number((distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0))} km`;
}
