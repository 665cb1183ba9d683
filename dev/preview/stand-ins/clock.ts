import { ApiError, type ErrorCode } from '@shiftlark/api';
import type {
  ClockAdapters,
  LiveActivityContent,
} from '@/adapters/clock/types';
import { sessionStorage } from '@/services/auth/stored-session';
import { createStandInStore } from '../stand-in-store';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** `siteIndex` refers to the signed-in user's sites. */
type PositionState =
  { siteIndex: number; distanceM: number } | { errorCode: ErrorCode };
type PlateState = { siteIndex: number } | { plateId: string } | null;

const AT_FIRST_SITE = { siteIndex: 0, distanceM: 0 };
export const UNKNOWN_PLATE_ID = '04FFFFFFFFFFFF';

export const positionStore = createStandInStore<PositionState>(
  'position',
  AT_FIRST_SITE,
);
/** The tag in range of the phone. A scan consumes it. */
export const plateStore = createStandInStore<PlateState>('plate', null);
export const nfcErrorStore = createStandInStore<ErrorCode | null>(
  'nfcError',
  null,
);
export const liveActivityStore = createStandInStore<LiveActivityContent | null>(
  'liveActivity',
  null,
);
export const unsentCountStore = createStandInStore('unsentCount', 0);

async function loadSite(siteIndex: number) {
  const sites = (await sessionStorage.readValue())?.session?.sites ?? [];
  return sites[siteIndex] ?? sites[0];
}

function waitForPlate(signal: AbortSignal): Promise<PlateState> {
  return new Promise((resolve) => {
    const unsubscribe = plateStore.subscribe(checkPlate);
    function checkPlate() {
      const plate = plateStore.getState();
      if (!plate && !signal.aborted) return;
      unsubscribe();
      plateStore.setState(null);
      resolve(plate);
    }
    signal.addEventListener('abort', checkPlate);
    checkPlate();
  });
}

export const clockStandIns: ClockAdapters = {
  locationProvider: {
    async getPosition() {
      const state = positionStore.getState();
      if ('errorCode' in state)
        throw new ApiError(state.errorCode, 'Set by the position stand-in');
      const { lat = 0, lng = 0 } = (await loadSite(state.siteIndex)) ?? {};
      return {
        lat: lat + state.distanceM / METRES_PER_DEGREE_OF_LATITUDE,
        lng,
        accuracyM: 15,
      };
    },
    openSettings: () => Promise.resolve(positionStore.setState(AT_FIRST_SITE)),
  },
  plateReader: {
    async readPlateId(signal) {
      const errorCode = nfcErrorStore.getState();
      if (errorCode) throw new ApiError(errorCode, 'Set by the NFC stand-in');
      const plate = await waitForPlate(signal);
      if (!plate) return null;
      return 'plateId' in plate
        ? plate.plateId
        : ((await loadSite(plate.siteIndex))?.plateIds[0] ?? UNKNOWN_PLATE_ID);
    },
    openSettings: () => Promise.resolve(nfcErrorStore.setState(null)),
  },
  liveActivityController: {
    showActivity: (content) =>
      Promise.resolve(liveActivityStore.setState(content)),
    endActivity: () => Promise.resolve(liveActivityStore.setState(null)),
  },
  backgroundDelivery: {
    // A browser has no background tasks.
    defineDeliveryTask: () => undefined,
    scheduleDelivery: (queuedCount) =>
      Promise.resolve(unsentCountStore.setState(queuedCount)),
    cancelDelivery: () => Promise.resolve(unsentCountStore.setState(0)),
  },
};
