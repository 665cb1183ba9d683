import {
  findEvidenceViolation,
  getClockSettingsUpdatedAt,
  type ClockEventPayload,
  type ClockViolation,
} from '../clock';
import type { Org, Site, User } from '../org';
import {
  addDays,
  addMinutes,
  MAX_CLOCK_SKEW_MIN,
  MS_PER_MINUTE,
  toInstant,
  type Instant,
} from '../time';
import { selectFlags } from './flags';
import type { EntryEvent } from './types';

const MAX_DELIVERY_DELAY_MIN = 24 * 60;
const INACTIVE_USER_DELIVERY_MIN = 30 * 24 * 60;

export interface EventDelivery {
  org: Pick<Org, 'features' | 'clockSettingsUpdatedAt' | 'timezone'>;
  user: Pick<
    User,
    'siteIds' | 'deactivatedAt' | 'employmentEndDate' | 'updatedAt'
  >;
  /** The site that the event names, if it exists. */
  site: Site | undefined;
  /** The device's time when it sent the request. */
  deviceTime: Instant;
  receivedAt: Instant;
}

/** Returns the earlier of the user's deactivation and the end of their leaving date. */
function getAccessEnd({
  user: { deactivatedAt, employmentEndDate },
  org: { timezone },
}: EventDelivery): Instant | undefined {
  const leftAt =
    employmentEndDate &&
    toInstant({ date: addDays(employmentEndDate, 1), time: '00:00', timezone });
  return [deactivatedAt, leftAt]
    .filter((instant) => instant !== null)
    .sort()[0];
}

/** `isCacheStale` means that the settings have changed since the device cached them. */
function checkSite(
  payload: ClockEventPayload,
  { org, user, site }: EventDelivery,
): { violation: ClockViolation | null; isCacheStale: boolean } {
  return {
    violation:
      site && user.siteIds.includes(site.id)
        ? findEvidenceViolation({
            features: org.features,
            site,
            evidence: payload,
          })
        : { code: 'clock_site_unassigned' },
    isCacheStale:
      site !== undefined &&
      payload.settingsUpdatedAt !== null &&
      payload.settingsUpdatedAt < getClockSettingsUpdatedAt(org, site, user),
  };
}

/** Applies the rules that do not depend on the user's other events. */
export function checkClockEvent(
  payload: ClockEventPayload,
  delivery: EventDelivery,
): { violation: ClockViolation } | { event: EntryEvent } {
  const { id, type, method, isMocked, at: deviceAt } = payload;
  const { deviceTime, receivedAt } = delivery;
  const at = deviceAt < receivedAt ? deviceAt : receivedAt;

  const accessEnd = getAccessEnd(delivery);
  const isUserInactive = accessEnd !== undefined && receivedAt >= accessEnd;
  // A leaver's last night shift finishes after their leaving date.
  const { deactivatedAt } = delivery.user;
  const mayFollowAccessEnd =
    type !== 'in' && (deactivatedAt === null || at < deactivatedAt);
  if (
    isUserInactive &&
    ((at >= accessEnd && !mayFollowAccessEnd) ||
      receivedAt > addMinutes(accessEnd, INACTIVE_USER_DELIVERY_MIN))
  ) {
    return { violation: { code: 'clock_user_inactive' } };
  }

  const { violation, isCacheStale } = checkSite(payload, delivery);
  if (type === 'in' && violation && !isCacheStale) return { violation };

  const skewMs = Math.max(
    Math.abs(Date.parse(deviceTime) - Date.parse(receivedAt)),
    Date.parse(deviceAt) - Date.parse(receivedAt),
  );
  const flags = selectFlags({
    clock_skew: skewMs > MAX_CLOCK_SKEW_MIN * MS_PER_MINUTE,
    mocked_position: isMocked,
    late_delivery: receivedAt > addMinutes(at, MAX_DELIVERY_DELAY_MIN),
    unverified_clock_out: type === 'out' && violation !== null && !isCacheStale,
    settings_changed:
      (type === 'in' || type === 'out') && violation !== null && isCacheStale,
    user_inactive: isUserInactive,
  });
  return {
    event: {
      id,
      type,
      at,
      deviceAt,
      receivedAt,
      method,
      flags,
      effect: 'applied',
    },
  };
}
