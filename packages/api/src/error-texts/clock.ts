import {
  formatDistance,
  type ClockViolationCode,
} from '@shiftlark/domain/clock';
import type { ErrorTextTable } from './types';

const violationTexts = {
  already_clocked_in: 'You were already clocked in.',
  not_clocked_in: 'You weren’t clocked in.',
  already_on_break: 'You were already on a break.',
  not_on_break: 'You weren’t on a break.',
  break_in_progress: 'You were still on a break.',
  clock_event_out_of_order:
    'This is earlier than your last clock time. Check the time on your phone.',
  clock_event_malformed: 'Shiftlark couldn’t read this clock time.',
  clock_site_unassigned:
    'You’re not set up to work at this site. Ask your manager to add you.',
  clock_user_inactive: 'Your account had been closed.',
  location_required: 'Location needed to clock in here',
  plate_required: 'Tap the plate to clock in here.',
  plate_or_location_required:
    'Tap the plate or use your location to clock in here.',
  outside_geofence: ({
    distanceM,
    siteName,
  }: {
    distanceM: number;
    siteName: string;
  }) => `You’re ${formatDistance(distanceM)} from ${siteName}`,
  unknown_plate: 'Unknown plate',
} satisfies Record<ClockViolationCode, ErrorTextTable[string]>;

export const clockErrorTexts = {
  ...violationTexts,
  location_permission_denied: violationTexts.location_required,
  location_services_disabled: 'Location is switched off',
  location_approximate: 'Precise location is switched off',
  location_timeout: 'Finding your location took too long',
  location_unavailable: 'Your phone couldn’t find your location',
  nfc_unsupported: 'This phone can’t read plates',
  nfc_disabled: 'NFC is switched off',
  plate_not_found: 'No plate found',
  plate_read_failed: 'Your phone couldn’t read the plate',
  plate_read_repeated: 'That tap has already been counted',
  clock_storage_failed: 'That wasn’t saved',
} satisfies ErrorTextTable;
