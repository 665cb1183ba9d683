import type { ScreenLink } from '@shiftlark/domain/common';

/** `PushGateway.onOpen` follows `link` for local notifications too. */
export const CLOCK_NOTIFICATION_DATA: { link: ScreenLink } = {
  link: { screen: 'Clock' },
};
