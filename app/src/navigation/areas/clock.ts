import { useClockSync } from '@/hooks/clock/useClockSync';
import { ClockScreen } from '@/screens/clock/ClockScreen';
import { deliverQueueInBackground } from '@/services/clock/deliver-in-background';
import {
  clearClockSession,
  flushQueueBeforeSignOut,
} from '@/services/clock/sign-out';
import type { AreaDefinition } from '../area-definition';

export const clockArea: AreaDefinition = {
  screens: { Clock: { component: ClockScreen, path: 'clock' } },
  useSignedInEffects: useClockSync,
  allowsLeaver: true,
  prepareSignOut: flushQueueBeforeSignOut,
  cleanUpSession: clearClockSession,
  defineBackgroundTasks: (dependencies) =>
    dependencies.adapters.backgroundDelivery.defineDeliveryTask(() =>
      deliverQueueInBackground(dependencies),
    ),
};
