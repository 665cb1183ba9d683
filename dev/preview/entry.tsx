import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { enableScreens } from 'react-native-screens';
import { App } from '@/App';
import { connectToGateway } from '../emulator-backend';
import { DEV_FIREBASE_OPTIONS } from '../gateway-contract';
import { PreviewPage } from './PreviewPage';
import { standInAdapters } from './stand-ins';
import { interceptRequests } from './stand-ins/network';

interceptRequests();
// Hides inactive tabs, as on a phone.
enableScreens();

const firebaseApp = initializeApp(DEV_FIREBASE_OPTIONS);
const backend = connectToGateway(
  {
    auth: initializeAuth(firebaseApp, { persistence: browserLocalPersistence }),
    firestore: getFirestore(firebaseApp),
  },
  location.hostname,
  Number(location.port),
);

registerRootComponent(() => (
  <PreviewPage>
    <App {...backend} adapters={standInAdapters} />
  </PreviewPage>
));
