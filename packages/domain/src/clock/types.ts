import type { Instant } from '../time';

export const CLOCK_EVENT_TYPES = [
  'in',
  'break_start',
  'break_end',
  'out',
] as const;
export type ClockEventType = (typeof CLOCK_EVENT_TYPES)[number];

export const CLOCK_METHODS = ['tap', 'plate', 'location'] as const;
export type ClockMethod = (typeof CLOCK_METHODS)[number];

export type ClockState = 'out' | 'in' | 'on_break';
export type SyncState = 'queued' | 'sent' | 'rejected';

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number;
  isMocked?: boolean;
}

/** What the device observed to show that the user was at the site. */
export interface ClockEvidence {
  method: ClockMethod;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  isMocked: boolean;
  plateId: string | null;
}

/** An event as the device stores and sends it. */
export interface ClockEventPayload extends ClockEvidence {
  formatVersion: 1;
  id: string;
  userId: string;
  siteId: string;
  type: ClockEventType;
  /** The device's time. */
  at: Instant;
  /** `getClockSettingsUpdatedAt` of the settings that the device checked the event against. */
  settingsUpdatedAt: Instant | null;
}

export type ClockViolationCode =
  | 'already_clocked_in'
  | 'not_clocked_in'
  | 'already_on_break'
  | 'not_on_break'
  | 'break_in_progress'
  | 'clock_event_out_of_order'
  | 'clock_event_malformed'
  | 'clock_site_unassigned'
  | 'clock_user_inactive'
  | 'location_required'
  | 'plate_required'
  | 'plate_or_location_required'
  | 'outside_geofence'
  | 'unknown_plate';

export interface ClockViolation {
  code: ClockViolationCode;
  details?: { distanceM?: number; siteName?: string };
}

/** The server's answer for one event. */
export interface ClockEventResult {
  id: string;
  syncState: Exclude<SyncState, 'queued'>;
  rejectReason: ClockViolationCode | null;
  rejectDetails: NonNullable<ClockViolation['details']> | null;
  receivedAt: Instant;
}

/** An event as the server stores it. */
export interface ClockEvent extends ClockEventPayload, ClockEventResult {
  /** Orders one user's events that have equal times. */
  sequenceNumber: number;
}

/** The fields of an event that the Clock screen lists; it has no position. */
export type ClockEventSummary = Pick<
  ClockEventPayload,
  'siteId' | 'type' | 'at' | 'method'
> &
  ClockEventResult;

/** A work period that has no clock-out yet. */
export interface OpenWorkPeriod {
  siteId: string;
  clockInAt: Instant;
  /** The start of the running break. */
  breakStartedAt: Instant | null;
  /** The total of the completed breaks. */
  breakMin: number;
  /** From this instant the user counts as clocked out. */
  expiresAt: Instant;
}

/** The server's view of one user's clock. */
export interface ClockStatus {
  /** Increases with every change, so that the device can discard a stale response. */
  revision: number;
  workPeriod: OpenWorkPeriod | null;
  /** The last `MAX_RECENT_EVENT_COUNT` events received, oldest first. */
  recentEvents: ClockEventSummary[];
}

export const MAX_RECENT_EVENT_COUNT = 20;

export const INITIAL_CLOCK_STATUS: ClockStatus = {
  revision: 0,
  workPeriod: null,
  recentEvents: [],
};
