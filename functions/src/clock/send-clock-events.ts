import {
  clockEventPayloadSchema,
  type ClockEventPayload,
  type ClockEventResult,
} from '@shiftlark/domain/clock';
import { removeDuplicates, uuidSchema } from '@shiftlark/domain/common';
import type { Instant } from '@shiftlark/domain/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ClockEventRecord } from '../db/collections/clock';
import type { Handler } from '../http/handler';
import { saveTimeline } from '../timesheet/save-timeline';
import { Timeline } from '../timesheet/timeline';
import { toClockStatus } from './get-clock-status';
import { recordClockEvent, type ReceivedEvent } from './record-clock-event';

function parsePayload(
  element: unknown,
  userId: string,
): ClockEventPayload | null {
  try {
    // Unknown fields are dropped, so that an event from a newer app is not refused.
    const payload = clockEventPayloadSchema.validateSync(element, {
      stripUnknown: true,
    });
    return payload.userId === userId ? payload : null;
  } catch {
    return null;
  }
}

/** Omits elements without a string `id`, which no result could refer to. */
function parseEvents(elements: unknown[], userId: string): ReceivedEvent[] {
  return elements.flatMap((element) => {
    const id = (element as { id?: unknown } | null)?.id;
    return typeof id === 'string'
      ? { id, payload: parsePayload(element, userId) }
      : [];
  });
}

/** Reads documents of several collections in one round trip and returns a function that looks them up. */
async function prefetchRecords(
  transaction: Transaction,
  references: DocumentReference[],
) {
  const snapshots = await transaction.getAll(...references);
  const recordsByPath = new Map(
    snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
  return <StoredRecord extends object>({
    path,
  }: DocumentReference<StoredRecord, StoredRecord>) =>
    recordsByPath.get(path) as StoredRecord | undefined;
}

/** Without `record`, the id was not a UUID or belongs to another user's event. */
function toResult(
  id: string,
  record: ClockEventRecord | undefined,
  now: Instant,
): ClockEventResult {
  const {
    syncState = 'rejected',
    rejectReason = 'clock_event_malformed',
    rejectDetails = null,
    receivedAt = now,
  } = record ?? {};
  return { id, syncState, rejectReason, rejectDetails, receivedAt };
}

export const sendClockEvents: Handler<'sendClockEvents'> = (
  context,
  { deviceTime, events: elements },
) => {
  const { db, org, user, now } = context;
  const events = parseEvents(elements, user.id);
  const storableEvents = events.filter(
    ({ id, payload }) => payload !== null || uuidSchema.isValidSync(id),
  );

  return db.runTransaction(async (transaction) => {
    const stateReference = db.clockStates.doc(user.id);
    const findPrefetched = await prefetchRecords(transaction, [
      stateReference,
      ...removeDuplicates(storableEvents.map(({ id }) => id)).map((id) =>
        db.clockEvents.doc(id),
      ),
      ...removeDuplicates(
        events.flatMap(({ payload }) => payload?.siteId ?? []),
      ).map((id) => db.sites.doc(id)),
    ]);
    const timeline = new Timeline(
      context,
      transaction,
      user,
      findPrefetched(stateReference),
    );
    const newRecords = new Map<string, ClockEventRecord>();
    const knownRecords = new Map<string, ClockEventRecord>();

    for (const event of storableEvents) {
      let record =
        newRecords.get(event.id) ??
        findPrefetched(db.clockEvents.doc(event.id));
      if (!record) {
        const site = event.payload
          ? findPrefetched(db.sites.doc(event.payload.siteId))
          : undefined;
        record = await recordClockEvent(
          timeline,
          event,
          { org, user, site, deviceTime, receivedAt: now },
          newRecords.size,
        );
        newRecords.set(event.id, record);
      }
      if (record.userId === user.id) knownRecords.set(event.id, record);
    }

    const state =
      newRecords.size > 0
        ? await saveTimeline(timeline, [...newRecords.values()])
        : timeline.storedState;
    return {
      results: events.map(({ id }) => toResult(id, knownRecords.get(id), now)),
      status: toClockStatus(state, now),
    };
  });
};
