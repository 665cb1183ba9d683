import Constants from 'expo-constants';
import { initializeFirebase } from '@/adapters/auth/initialize-firebase';
import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/register-app';
import { connectToGateway } from './emulator-backend';
import { DEV_FIREBASE_OPTIONS, DEV_GATEWAY_PORT } from './gateway-contract';

const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
if (!metroHost)
  throw new Error(
    'expoConfig.hostUri is undefined: load this bundle from the Metro server',
  );

registerApp({
  ...connectToGateway(
    initializeFirebase(DEV_FIREBASE_OPTIONS),
    metroHost,
    DEV_GATEWAY_PORT,
  ),
  adapters: nativeAdapters,
});
