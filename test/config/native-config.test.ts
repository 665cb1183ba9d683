import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import createConfig from '../../app/app.config';
import appPackage from '../../app/package.json';

const ENVIRONMENT = {
  SHIFTLARK_FIREBASE_PROJECT_ID: 'example-project',
  SHIFTLARK_FIREBASE_API_KEY: 'example-key',
  SHIFTLARK_FUNCTIONS_URL: ' https://functions.example/ ',
  SHIFTLARK_CONSOLE_URL: 'https://console.example',
};

/** Gradle merges these into the app's manifest; introspection does not include them. */
function listLibraryPermissions() {
  return Object.keys(appPackage.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(
        /<uses-permission\s+android:name="([^"]+)"/g,
      ),
    ])
    .map((match) => match[1]);
}

describe('introspected config', () => {
  let config, infoPlist, entitlements, manifest;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      'npx',
      ['expo', 'config', '--type', 'introspect', '--json'],
      {
        cwd: 'app',
        env: {
          ...process.env,
          ...ENVIRONMENT,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_NO_DOTENV: '1',
        },
      },
    );
    config = JSON.parse(stdout);
    ({ infoPlist, entitlements } = config._internal.modResults.ios);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  test('contains the backend settings from the environment', () => {
    expect(config.extra).toMatchObject({
      firebase: { projectId: 'example-project', apiKey: 'example-key' },
      functionsUrl: 'https://functions.example',
      consoleUrl: 'https://console.example/',
    });
  });

  test('requires the iOS version whose WebView has the APIs that pdf.js calls', () => {
    // AbortSignal.any, Promise.withResolvers and ArrayBuffer.transferToFixedLength.
    const { podfileProperties } = config._internal.modResults.ios;
    expect(podfileProperties['ios.deploymentTarget']).toBe('17.4');
  });

  test('has its own text for each iOS permission, and no unused permission', () => {
    // expo-dev-client adds NSLocalNetworkUsageDescription and removes it from release builds.
    const keys = Object.keys(infoPlist).filter((key) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(keys.sort()).toEqual([
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) expect(infoPlist[key]).toMatch(/^Shiftlark /);
  });

  test('enables plates, push, the live activity and background delivery on iOS', () => {
    expect(entitlements).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    });
    expect(infoPlist).toMatchObject({
      NSSupportsLiveActivities: true,
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: [
        'com.expo.modules.backgroundtask.processing',
      ],
    });
  });

  test('requests only the Android permissions that the app uses', () => {
    const declarations = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([
      ...listLibraryPermissions(),
      ...declarations.map((declaration) => declaration['android:name']),
    ]);
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove')
        permissions.delete(declaration['android:name']);
    }
    expect(
      [...permissions]
        .map((name) => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // On Android 14 and later, expo-screen-capture registers a callback at launch that requires it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'NFC',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('disables cleartext traffic on iOS and backups on Android', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('createConfig', () => {
  afterEach(() => void vi.unstubAllEnvs());

  function createConfigWith(overrides) {
    for (const [name, value] of Object.entries({
      ...ENVIRONMENT,
      ...overrides,
    }))
      vi.stubEnv(name, value);
    return createConfig({ config: {} });
  }

  test.each(Object.keys(ENVIRONMENT))('names %s if it is missing', (name) => {
    expect(() => createConfigWith({ [name]: '' })).toThrow(
      `Missing environment variables: ${name}.`,
    );
  });

  test('refuses a functions URL without TLS', () => {
    expect(() =>
      createConfigWith({ SHIFTLARK_FUNCTIONS_URL: 'http://functions.example' }),
    ).toThrow('SHIFTLARK_FUNCTIONS_URL must be an https:// URL');
  });
});
