import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import type { AppDependencies } from '@/adapters/types';
import { CONSOLE_PATH, FUNCTIONS_PATH } from './gateway-contract';

/** Points `auth` and `firestore` at the dev gateway, and returns the app's dependencies other than its adapters. */
export function connectToGateway(
  { auth, firestore }: Pick<AppDependencies, 'auth' | 'firestore'>,
  host: string,
  port: number,
): Omit<AppDependencies, 'adapters'> {
  const origin = `http://${host}:${port}`;
  connectAuthEmulator(auth, origin, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, port);
  return {
    auth,
    firestore,
    functionsUrl: origin + FUNCTIONS_PATH,
    consoleUrl: origin + CONSOLE_PATH,
  };
}
