import { getErrorText, isCodedError, type ErrorCode } from '@shiftlark/api';
import { BottomSheet, Button, Notice, Text } from '@/components/common';
import type { ClockActions, ClockFailure } from '@/hooks/clock/useClockActions';
import { getCurrentTime, useAdapters } from '@/hooks/common';
import { openScreen, showError } from '@/services/common';

interface FailureDetails {
  helpText: string;
  /** `device`: the phone produced no evidence. `evidence`: the check refused it. */
  cause: 'device' | 'evidence' | 'storage';
  settingsAdapter?: 'locationProvider' | 'plateReader';
}

const FAILURE_DETAILS_BY_CODE: Partial<Record<ErrorCode, FailureDetails>> = {
  outside_geofence: {
    cause: 'evidence',
    helpText:
      'You need to be at the site. If you are, try again outside or by a window.',
  },
  unknown_plate: {
    cause: 'evidence',
    helpText:
      'This tag doesn’t belong to any of your sites. Use the plate at the entrance, or tell your manager.',
  },
  plate_not_found: {
    cause: 'evidence',
    helpText: 'Hold your phone still against the plate at the entrance.',
  },
  location_permission_denied: {
    cause: 'device',
    settingsAdapter: 'locationProvider',
    helpText:
      'Allow Shiftlark to use your location in Settings. It’s only checked when you clock in or out.',
  },
  location_approximate: {
    cause: 'device',
    settingsAdapter: 'locationProvider',
    helpText:
      'Your phone is only sharing a rough area. Turn on precise location for Shiftlark in Settings.',
  },
  location_services_disabled: {
    cause: 'device',
    helpText: 'Turn on Location in your phone’s settings, then try again.',
  },
  location_timeout: {
    cause: 'device',
    helpText: 'Try again outside or by a window. Turning on Wi-Fi helps too.',
  },
  location_unavailable: {
    cause: 'device',
    helpText: 'Try again outside or by a window.',
  },
  nfc_disabled: {
    cause: 'device',
    settingsAdapter: 'plateReader',
    helpText: 'Turn on NFC in Settings so your phone can read the plate.',
  },
  nfc_unsupported: {
    cause: 'device',
    helpText: 'Plates need NFC, which this phone doesn’t have.',
  },
  plate_read_failed: {
    cause: 'device',
    helpText:
      'Hold your phone still against the plate. A thick case can get in the way.',
  },
  clock_storage_failed: {
    cause: 'storage',
    helpText: 'Your phone may be full. Free up some space, then try again.',
  },
};

const OUTCOME_TEXTS = {
  in: 'You’re not clocked in',
  break_start: 'Your break hasn’t started',
  break_end: 'You’re still on your break',
  out: 'You’re still clocked in',
};

interface ClockFailureSheetProps {
  failure: ClockFailure;
  actions: ClockActions;
  siteId: string | undefined;
}

export function ClockFailureSheet({
  failure: { type, method, error },
  actions,
  siteId,
}: ClockFailureSheetProps) {
  const adapters = useAdapters();
  const { acceptsLocation, acceptsPlate, startAttempt, dismissFailure } =
    actions;
  const code = isCodedError(error) ? error.code : 'internal';
  const { helpText, cause, settingsAdapter } =
    FAILURE_DETAILS_BY_CODE[code] ?? {};
  const lacksEvidence = cause === 'device' || cause === 'evidence';
  const canSkipEvidence = lacksEvidence && type === 'out';

  function proposeStartTime() {
    dismissFailure();
    openScreen('ProposeEntry', { siteId, clockInAt: getCurrentTime() });
  }

  const buttons = [
    settingsAdapter && {
      label: 'Open Settings',
      onPress: () => adapters[settingsAdapter].openSettings().catch(showError),
    },
    cause &&
      code !== 'nfc_unsupported' && {
        label: 'Try again',
        onPress: () => startAttempt(type, method),
      },
    lacksEvidence &&
      method === 'location' &&
      acceptsPlate && {
        label: 'Use the plate instead',
        onPress: () => startAttempt(type, 'plate'),
      },
    lacksEvidence &&
      method === 'plate' &&
      acceptsLocation &&
      type !== 'break_end' && {
        label: 'Use my location instead',
        onPress: () => startAttempt(type, 'location'),
      },
    cause === 'device' &&
      type === 'in' && {
        label: 'Send my start time to a manager',
        onPress: proposeStartTime,
      },
    canSkipEvidence && {
      label: 'Clock out anyway',
      onPress: () => startAttempt('out', 'tap'),
    },
    !cause && { label: 'OK', onPress: dismissFailure },
  ].filter((button) => !!button);

  return (
    <BottomSheet
      title={
        canSkipEvidence && code === 'location_permission_denied'
          ? 'Shiftlark can’t check your location'
          : getErrorText(error)
      }
      onClose={dismissFailure}
    >
      {helpText ? (
        <Notice tone="danger" title={OUTCOME_TEXTS[type]} message={helpText} />
      ) : null}
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          {...button}
          variant={index === 0 ? 'filled' : 'outlined'}
        />
      ))}
      {canSkipEvidence && (
        <Text variant="small" color="secondary" align="center">
          Your manager will see that you clocked out without the check.
        </Text>
      )}
    </BottomSheet>
  );
}
