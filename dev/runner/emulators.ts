import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FUNCTIONS_REGION } from '@shiftlark/functions/create-functions';
import { bundleFunctions } from '@shiftlark/functions/scripts/bundle-functions';
import { DEV_PROJECT_ID } from '../gateway-contract';
import { registerCleanup, startService, waitForStatus } from './processes';
import {
  getServiceUrl,
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  type Profile,
} from './profile';

const WARM_WORKER_COUNT = 3;

export function getFunctionsEmulatorUrl(profile: Profile): string {
  return `${getServiceUrl(profile, 'functions')}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

async function writeFirebaseConfig({
  directory,
  ports,
}: Profile): Promise<void> {
  const services = [
    'auth',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const;
  const config = {
    firestore: { rules: 'firestore.rules' },
    // The emulator runs the host's Node whatever this runtime is.
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      ...Object.fromEntries(
        services.map((service) => [
          service,
          { host: LOOPBACK_HOST, port: ports[service] },
        ]),
      ),
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(config, null, 2),
  );
  await copyFile(
    path.join(ROOT_DIRECTORY, 'firestore.rules'),
    path.join(directory, 'firestore.rules'),
  );
}

/** Starts the Auth and Firestore emulators, and with `hasFunctions` the dev entry in the Functions emulator. */
export async function startEmulators(
  profile: Profile,
  {
    hasFunctions,
    isWatching = false,
    extraArguments = [],
  }: { hasFunctions: boolean; isWatching?: boolean; extraArguments?: string[] },
): Promise<void> {
  await writeFirebaseConfig(profile);
  if (hasFunctions) {
    const buildContext = await bundleFunctions({
      entryPath: path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
      outputDirectory: path.join(profile.directory, 'functions'),
    });
    registerCleanup(() => void buildContext.dispose());
    if (isWatching) await buildContext.watch();
  }

  const logPath = path.join(profile.directory, 'emulators.log');
  const emulatorNames = hasFunctions
    ? 'auth,firestore,functions'
    : 'auth,firestore';
  startService(
    'firebase',
    [
      'emulators:start',
      '--only',
      emulatorNames,
      '--project',
      DEV_PROJECT_ID,
      ...extraArguments,
    ],
    {
      cwd: profile.directory,
      logPath,
    },
  );
  await waitForStatus(getServiceUrl(profile, 'firestore'), 200, logPath);
  await waitForStatus(getServiceUrl(profile, 'auth'), 200, logPath);
  if (!hasFunctions) return;

  // The CLI reports readiness even if the functions failed to load; a 401 proves that a worker runs them.
  const healthUrl = `${getFunctionsEmulatorUrl(profile)}/api/v1/orgs/health/session`;
  await Promise.all(
    Array.from({ length: WARM_WORKER_COUNT }, () =>
      waitForStatus(healthUrl, 401, logPath),
    ),
  );
}
