import { describe, expect, it } from 'vitest';
import {
  checkGeofence,
  createLocationEvidence,
  createPlateEvidence,
  findEvidenceViolation,
  formatDistance,
  isValidPlateId,
  NO_EVIDENCE,
  normalizePlateId,
} from '.';

const METRES_PER_DEGREE = 111_194.93;
const site = {
  name: 'Elm House',
  lat: 53.8,
  lng: -1.55,
  radiusM: 150,
  plateIds: ['04A23B1C'],
};

function createPosition(distanceM: number, accuracyM = 10) {
  return {
    lat: site.lat + distanceM / METRES_PER_DEGREE,
    lng: site.lng,
    accuracyM,
  };
}

describe('checkGeofence', () => {
  it.each([
    [200, 65, true],
    [200, 10, false],
    [301, 2000, false],
    [300, 2000, true],
    [160, 10, true],
    [0, 0, true],
  ])(
    'distanceM %i with accuracyM %i: isInside is %s',
    (distanceM, accuracyM, isInside) => {
      expect(
        checkGeofence({ site, position: createPosition(distanceM, accuracyM) }),
      ).toEqual({ isInside, distanceM });
    },
  );

  it('scales longitude by latitude, across the prime meridian', () => {
    const result = checkGeofence({
      site: { lat: 60, lng: -0.001, radiusM: 150 },
      position: { lat: 60, lng: 0.001, accuracyM: 0 },
    });
    expect(result).toEqual({ isInside: true, distanceM: 111 });
  });
});

it.each([
  [420, '420 m'],
  [1000, '1 km'],
  [1240, '1.2 km'],
  [35_400, '35 km'],
])('formatDistance(%i) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  '04A23B1C',
  '04:a2:3b:1c',
  ' 04 A2 3B 1C\n',
  '04-a2-3b-1c',
  '0x04a23b1c',
])('normalizePlateId accepts %j', (text) => {
  expect(normalizePlateId(text)).toBe('04A23B1C');
});

it.each(['', '04A2', '04A23B1', '04A23B1G'])(
  'isValidPlateId refuses %j',
  (plateId) => {
    expect(isValidPlateId(plateId)).toBe(false);
  },
);

describe('findEvidenceViolation', () => {
  const evidenceByName = {
    none: NO_EVIDENCE,
    inside: createLocationEvidence(createPosition(20)),
    outside: createLocationEvidence(createPosition(1000)),
    registered: createPlateEvidence('04:a2:3b:1c'),
    unregistered: createPlateEvidence('FFFFFFFF'),
  };

  it.each([
    [false, false, 'none', undefined],
    [false, false, 'outside', undefined],
    [true, false, 'none', 'location_required'],
    [true, false, 'inside', undefined],
    [true, false, 'outside', 'outside_geofence'],
    [true, false, 'registered', 'location_required'],
    [false, true, 'none', 'plate_required'],
    [false, true, 'inside', 'plate_required'],
    [false, true, 'registered', undefined],
    [false, true, 'unregistered', 'unknown_plate'],
    [true, true, 'none', 'plate_or_location_required'],
    [true, true, 'inside', undefined],
    [true, true, 'registered', undefined],
  ] as const)(
    'locationCheckIn %s, plateClock %s, evidence %s: %s',
    (locationCheckIn, plateClock, name, expected) => {
      const violation = findEvidenceViolation({
        features: { locationCheckIn, plateClock },
        site,
        evidence: evidenceByName[name],
      });
      expect(violation?.code).toBe(expected);
    },
  );

  it('requires no plate at a site that has none', () => {
    const features = { locationCheckIn: false, plateClock: true };
    expect(
      findEvidenceViolation({
        features,
        site: { ...site, plateIds: [] },
        evidence: NO_EVIDENCE,
      }),
    ).toBeNull();
  });

  it('reports the distance and the site', () => {
    const features = { locationCheckIn: true, plateClock: false };
    expect(
      findEvidenceViolation({
        features,
        site,
        evidence: evidenceByName.outside,
      })?.details,
    ).toEqual({
      distanceM: 1000,
      siteName: 'Elm House',
    });
  });
});
