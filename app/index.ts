import Constants from 'expo-constants';
import { initializeFirebase } from '@/adapters/auth/initialize-firebase';
import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/register-app';
import type { BackendSettings } from './app.config';

const { firebase, functionsUrl, consoleUrl } = Constants.expoConfig
  ?.extra as BackendSettings;

registerApp({
  ...initializeFirebase(firebase),
  functionsUrl,
  consoleUrl,
  adapters: nativeAdapters,
});
