import type {
  ClockEventPayload,
  ClockEventSummary,
} from '@shiftlark/domain/clock';
import type { Instant } from '@shiftlark/domain/time';
import type {
  AttendanceRecord,
  RejectedClockEvent,
  TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { declareCollection } from './declare-collection';

/** An immutable event, sent or rejected. A malformed event lacks the optional fields. */
export interface ClockEventRecord
  extends
    RejectedClockEvent,
    Partial<Omit<ClockEventPayload, keyof RejectedClockEvent>> {
  userSiteIds: string[];
  sequenceNumber: number;
}

/** The document id is `userId`. Every change to a user's events or entries reads and writes it, which serialises them. */
export interface ClockStateRecord extends AttendanceRecord {
  userSiteIds: string[];
  sortName: string;
  isClockedIn: boolean;
  /** A copy of the entry with the latest start, so that an event in chronological order needs no query. */
  latestEntry: TimesheetEntry | null;
  eventCount: number;
  recentEvents: ClockEventSummary[];
  updatedAt: Instant;
}

export const clockCollections = {
  clockEvents: declareCollection<ClockEventRecord>(),
  clockStates: declareCollection<ClockStateRecord>(),
};
