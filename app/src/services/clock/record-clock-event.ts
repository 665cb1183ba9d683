import { ApiError, assertNoViolation } from '@shiftlark/api';
import type { Session } from '@shiftlark/domain/auth';
import {
  findEvidenceViolation,
  findTransitionViolation,
  getClockSettingsUpdatedAt,
  getClockState,
  hasPlate,
  type ClockEventType,
  type ClockEvidence,
  type ScheduledShift,
} from '@shiftlark/domain/clock';
import type { Instant } from '@shiftlark/domain/time';
import type { ClockData } from './clock-data';
import type { ClockQueue } from './clock-queue';
import { selectEvents, selectWorkPeriods } from './clock-selectors';

const PLATE_DEBOUNCE_MS = 3000;

export interface ClockContext {
  queue: ClockQueue;
  session: Session;
  shifts: readonly ScheduledShift[];
}

interface ClockEventRequest {
  id: string;
  at: Instant;
  type: ClockEventType;
  /** A plate in `evidence` selects its own site instead. */
  siteId: string;
  evidence: ClockEvidence;
}

function isRepeatedPlateRead(data: ClockData, at: Instant): boolean {
  return selectEvents(data).some(
    (event) =>
      event.method === 'plate' &&
      Math.abs(Date.parse(at) - Date.parse(event.at)) <= PLATE_DEBOUNCE_MS,
  );
}

/**
 * Checks the event against the cached settings and queues it, or rejects with an
 * `ApiError`. Only a clock-in is refused for a lack of evidence.
 */
export async function recordClockEvent(
  { queue, session: { user, org, sites }, shifts }: ClockContext,
  { id, at, type, siteId, evidence }: ClockEventRequest,
): Promise<void> {
  const { plateId, method } = evidence;
  const site = sites.find((candidate) =>
    plateId === null ? candidate.id === siteId : hasPlate(candidate, plateId),
  );
  if (plateId !== null && !site) assertNoViolation({ code: 'unknown_plate' });
  if (type === 'in' || method !== 'tap') {
    assertNoViolation(
      site
        ? findEvidenceViolation({ features: org.features, site, evidence })
        : { code: 'clock_site_unassigned' },
    );
  }

  await queue.enqueueEvent((data) => {
    if (method === 'plate' && isRepeatedPlateRead(data, at)) {
      throw new ApiError(
        'plate_read_repeated',
        `A plate was read within the last ${PLATE_DEBOUNCE_MS} ms`,
      );
    }
    assertNoViolation(
      findTransitionViolation(
        getClockState(selectWorkPeriods(data, shifts, at).workPeriod),
        type,
      ),
    );
    return {
      ...evidence,
      formatVersion: 1,
      id,
      userId: user.id,
      siteId: site?.id ?? siteId,
      type,
      at,
      settingsUpdatedAt: site
        ? getClockSettingsUpdatedAt(org, site, user)
        : null,
    };
  });
}
