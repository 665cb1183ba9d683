import type { Position } from '@shiftlark/domain/clock';
import type { Instant } from '@shiftlark/domain/time';

export interface LocationProvider {
  /** Rejects with an `ApiError` whose code starts with `location_`. */
  getPosition(): Promise<Position>;
  openSettings(): Promise<void>;
}

export interface PlateReader {
  /** Resolves with `null` if the scan is cancelled, and rejects with an `ApiError` if it fails. */
  readPlateId(signal: AbortSignal): Promise<string | null>;
  openSettings(): Promise<void>;
}

export interface LiveActivityContent {
  title: string;
  subtitle: string;
  /** The origin of a timer that the system advances; `null` shows no timer. */
  timerStartAt: Instant | null;
}

export interface LiveActivityController {
  /** Starts the activity, or updates the running one. */
  showActivity(content: LiveActivityContent): Promise<void>;
  endActivity(): Promise<void>;
}

export interface BackgroundDelivery {
  /** Must be called at bundle load, because the system starts the task without rendering the app. */
  defineDeliveryTask(deliverQueue: () => Promise<void>): void;
  /** Registers the background task and schedules the notification about unsent events. */
  scheduleDelivery(queuedCount: number): Promise<void>;
  cancelDelivery(): Promise<void>;
}

export interface ClockAdapters {
  locationProvider: LocationProvider;
  plateReader: PlateReader;
  liveActivityController: LiveActivityController;
  backgroundDelivery: BackgroundDelivery;
}
