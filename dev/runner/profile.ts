import path from 'node:path';
import { DEV_GATEWAY_PORT, DEV_PROJECT_ID } from '../gateway-contract';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

const SERVICE_NAMES = [
  'gateway',
  'metro',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'hub',
  'logging',
  'firestoreWebsocket',
  'eventarc',
  'tasks',
] as const;

/** The ports and working directory of one local stack. Dev and tests use separate profiles. */
export interface Profile {
  directory: string;
  gatewayUrl: string;
  ports: Record<(typeof SERVICE_NAMES)[number], number>;
}

export function createProfile(
  name: string,
  basePort: number,
  gatewayHost = LOOPBACK_HOST,
): Profile {
  return {
    directory: path.join(ROOT_DIRECTORY, '.local', name),
    gatewayUrl: `http://${gatewayHost}:${basePort}`,
    ports: Object.fromEntries(
      SERVICE_NAMES.map((service, index) => [service, basePort + index]),
    ) as Profile['ports'],
  };
}

export function createDevProfile(gatewayHost?: string): Profile {
  return createProfile('dev', DEV_GATEWAY_PORT, gatewayHost);
}

export function getServiceUrl(
  { ports }: Profile,
  service: keyof Profile['ports'],
): string {
  return `http://${LOOPBACK_HOST}:${ports[service]}`;
}

/** Points this process and its children at the emulators of `profile`, and keeps the tools offline. */
export function applyProfileEnvironment(profile: Profile): void {
  Object.assign(process.env, {
    SHIFTLARK_PROFILE: JSON.stringify(profile),
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${profile.ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${profile.ports.firestore}`,
    // Without it, Google's libraries probe the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    // The Functions emulator otherwise starts one process per concurrent request.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}
