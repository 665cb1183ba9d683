import type { ClockEventSummary } from '@shiftlark/domain/clock';
import { pickFields } from '@shiftlark/domain/common';
import type { RejectedClockEvent } from '@shiftlark/domain/timesheet';
import type { ClockEventRecord } from '../db/collections/clock';

const RESULT_FIELDS = [
  'id',
  'syncState',
  'rejectReason',
  'rejectDetails',
  'receivedAt',
] as const;

/** Omits malformed events. */
export function toEventSummaries(
  records: ClockEventRecord[],
): ClockEventSummary[] {
  return records.flatMap((record) => {
    const { siteId, type, at, method } = record;
    return siteId && type && at && method
      ? { ...pickFields(record, RESULT_FIELDS), siteId, type, at, method }
      : [];
  });
}

/** The result has no position or plate id. */
export function toRejectedEvent(record: ClockEventRecord): RejectedClockEvent {
  return pickFields(record, [
    ...RESULT_FIELDS,
    'userId',
    'userName',
    'type',
    'at',
  ]);
}
