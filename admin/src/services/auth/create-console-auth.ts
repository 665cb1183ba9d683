import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  browserSessionPersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';

/** The sign-in ends when the tab closes, because office computers are often shared. */
export function createConsoleAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options, 'console'), {
    persistence: browserSessionPersistence,
  });
}
