import type { NotificationCategory } from '../notifications';

export type Appearance = 'system' | 'light' | 'dark';

export const SHIFT_REMINDER_LEAD_OPTIONS_MIN = [15, 30, 60, 120] as const;

/** Stored sparsely at `orgs/{orgId}/preferences/{userId}`; firestore.rules validates the same fields. */
export interface Preferences {
  appearance: Appearance;
  faceIdEnabled: boolean;
  /** Categories with push delivery disabled. In-app notifications are always written. */
  mutedCategories: NotificationCategory[];
  shiftReminderLeadMin: (typeof SHIFT_REMINDER_LEAD_OPTIONS_MIN)[number];
}

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  faceIdEnabled: false,
  mutedCategories: [],
  shiftReminderLeadMin: 60,
};
