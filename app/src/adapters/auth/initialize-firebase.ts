import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { secureStorage } from './secure-storage';

/** Returns Firebase instances whose tokens persist in the Keychain or the Keystore. */
export function initializeFirebase(options: FirebaseOptions) {
  const firebaseApp = initializeApp(options);
  return {
    auth: initializeAuth(firebaseApp, {
      persistence: getReactNativePersistence(secureStorage),
    }),
    firestore: getFirestore(firebaseApp),
  };
}
