import type { Features, Org, Site, User } from '../org';
import type { Instant } from '../time';
import { checkGeofence } from './geofence';
import { hasPlate, normalizePlateId } from './plate-id';
import type { ClockEvidence, ClockViolation, Position } from './types';

interface EvidenceSettings {
  features: Pick<Features, 'locationCheckIn' | 'plateClock'>;
  site: Omit<Site, 'id' | 'updatedAt'>;
}

export const NO_EVIDENCE: ClockEvidence = {
  method: 'tap',
  lat: null,
  lng: null,
  accuracyM: null,
  isMocked: false,
  plateId: null,
};

export function createLocationEvidence({
  lat,
  lng,
  accuracyM,
  isMocked = false,
}: Position): ClockEvidence {
  return { ...NO_EVIDENCE, method: 'location', lat, lng, accuracyM, isMocked };
}

export function createPlateEvidence(plateId: string): ClockEvidence {
  return {
    ...NO_EVIDENCE,
    method: 'plate',
    plateId: normalizePlateId(plateId),
  };
}

/** One accepted kind is sufficient. Where none is accepted, none is required. */
export function getAcceptedEvidence({ features, site }: EvidenceSettings) {
  return {
    acceptsPlate: features.plateClock && site.plateIds.length > 0,
    acceptsLocation: features.locationCheckIn,
  };
}

/**
 * Returns why `evidence` does not locate the user at `site`. A violation rejects
 * a clock-in and flags a clock-out; breaks are not checked.
 */
export function findEvidenceViolation({
  features,
  site,
  evidence: { lat, lng, accuracyM, plateId },
}: EvidenceSettings & { evidence: ClockEvidence }): ClockViolation | null {
  const { acceptsPlate, acceptsLocation } = getAcceptedEvidence({
    features,
    site,
  });
  const geofence =
    acceptsLocation && lat !== null && lng !== null
      ? checkGeofence({
          site,
          position: { lat, lng, accuracyM: accuracyM ?? 0 },
        })
      : null;
  if (geofence?.isInside) return null;
  if (features.plateClock && plateId !== null)
    return hasPlate(site, plateId) ? null : { code: 'unknown_plate' };
  if (geofence) {
    return {
      code: 'outside_geofence',
      details: { distanceM: geofence.distanceM, siteName: site.name },
    };
  }
  if (acceptsPlate)
    return {
      code: acceptsLocation ? 'plate_or_location_required' : 'plate_required',
    };
  return acceptsLocation ? { code: 'location_required' } : null;
}

/** Returns the last change of any setting that a clock-in is checked against, including `user.siteIds`. */
export function getClockSettingsUpdatedAt(
  org: Pick<Org, 'clockSettingsUpdatedAt'>,
  site: Pick<Site, 'updatedAt'>,
  user: Pick<User, 'updatedAt'>,
): Instant {
  return [org.clockSettingsUpdatedAt, site.updatedAt, user.updatedAt].reduce(
    (latest, instant) => (instant > latest ? instant : latest),
  );
}
