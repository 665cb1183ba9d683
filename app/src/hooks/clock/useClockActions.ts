import { ApiError } from '@shiftlark/api';
import {
  createLocationEvidence,
  createPlateEvidence,
  getAcceptedEvidence,
  NO_EVIDENCE,
  type ClockEventType,
  type ClockEvidence,
  type ClockMethod,
} from '@shiftlark/domain/clock';
import type { Site } from '@shiftlark/domain/org';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { getCurrentTime, useAdapters, useSession } from '@/hooks/common';
import { recordClockEvent } from '@/services/clock/record-clock-event';
import type { DeviceClock } from './useClockState';

export interface ClockAttempt {
  type: ClockEventType;
  method: ClockMethod;
}

export interface ClockFailure extends ClockAttempt {
  error: unknown;
}

function playHaptic(feedbackType: NotificationFeedbackType): void {
  notificationAsync(feedbackType).catch(() => undefined);
}

/** Collects the evidence that `site` asks for and records the event, one attempt at a time. */
export function useClockActions(
  { queue, shifts, workPeriod }: DeviceClock,
  site: Site | undefined,
) {
  const session = useSession();
  const { locationProvider, plateReader } = useAdapters();
  const [pendingAttempt, setPendingAttempt] = useState<ClockAttempt | null>(
    null,
  );
  const [failure, setFailure] = useState<ClockFailure | null>(null);
  const attemptController = useRef<AbortController | null>(null);
  const { acceptsLocation = false, acceptsPlate = false } = site
    ? getAcceptedEvidence({ features: session.org.features, site })
    : {};

  useEffect(() => () => attemptController.current?.abort(), []);

  /** Returns `null` if the user cancels. */
  async function collectEvidence(
    { type, method }: ClockAttempt,
    signal: AbortSignal,
  ): Promise<ClockEvidence | null> {
    if (method === 'tap') return NO_EVIDENCE;
    setPendingAttempt({ type, method });
    if (method === 'location')
      return createLocationEvidence(await locationProvider.getPosition());
    const plateId = await plateReader.readPlateId(signal);
    if (plateId !== null) return createPlateEvidence(plateId);
    // The failure sheet is the only way to clock out of a plate-only site without the plate.
    if (type === 'out' && !acceptsLocation)
      throw new ApiError('plate_not_found', 'The scan was cancelled');
    return null;
  }

  async function runAttempt({ type, method }: ClockAttempt): Promise<void> {
    if (attemptController.current) return;
    attemptController.current = new AbortController();
    setFailure(null);
    try {
      const evidence = await collectEvidence(
        { type, method },
        attemptController.current.signal,
      );
      if (!evidence) return;
      const siteId = workPeriod?.siteId ?? site?.id;
      if (!siteId)
        throw new ApiError('clock_site_unassigned', 'user.siteIds is empty');
      await recordClockEvent(
        { queue, session, shifts },
        { id: randomUUID(), at: getCurrentTime(), type, siteId, evidence },
      );
      playHaptic(NotificationFeedbackType.Success);
    } catch (error) {
      setFailure({ type, method, error });
      playHaptic(NotificationFeedbackType.Error);
    } finally {
      attemptController.current = null;
      setPendingAttempt(null);
    }
  }

  function getDefaultMethod(type: ClockEventType): ClockMethod {
    if (type === 'break_start' || type === 'break_end') return 'tap';
    if (acceptsLocation) return 'location';
    return acceptsPlate ? 'plate' : 'tap';
  }

  return {
    acceptsLocation,
    acceptsPlate,
    /** Set while the device waits for a position or a plate. */
    pendingAttempt,
    failure,
    startAttempt: (type: ClockEventType, method = getDefaultMethod(type)) =>
      void runAttempt({ type, method }),
    cancelScan: () => attemptController.current?.abort(),
    dismissFailure: () => setFailure(null),
  };
}

export type ClockActions = ReturnType<typeof useClockActions>;
