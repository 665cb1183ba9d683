import type { ConfigContext } from 'expo/config';

const REQUIRED_VARIABLES = [
  'SHIFTLARK_FIREBASE_PROJECT_ID',
  'SHIFTLARK_FIREBASE_API_KEY',
  'SHIFTLARK_FUNCTIONS_URL',
  'SHIFTLARK_CONSOLE_URL',
] as const;

function readVariable(
  name: (typeof REQUIRED_VARIABLES)[number] | 'SHIFTLARK_GOOGLE_SERVICES_FILE',
): string {
  return String(process.env[name] ?? '').trim();
}

function readHttpsUrl(
  name: 'SHIFTLARK_FUNCTIONS_URL' | 'SHIFTLARK_CONSOLE_URL',
): string {
  const url = readVariable(name);
  if (!/^https:\/\/\S+$/.test(url))
    throw new Error(`${name} must be an https:// URL, but is "${url}"`);
  return url.replace(/\/+$/, '');
}

function readBackendSettings() {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !readVariable(name));
  if (missingNames.length > 0)
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See app/.env.example.`,
    );
  return {
    firebase: {
      projectId: readVariable('SHIFTLARK_FIREBASE_PROJECT_ID'),
      apiKey: readVariable('SHIFTLARK_FIREBASE_API_KEY'),
    },
    functionsUrl: readHttpsUrl('SHIFTLARK_FUNCTIONS_URL'),
    consoleUrl: `${readHttpsUrl('SHIFTLARK_CONSOLE_URL')}/`,
  };
}

export type BackendSettings = ReturnType<typeof readBackendSettings>;

/** Adds the deployment's settings to app.json. */
export default function createConfig({
  config,
}: ConfigContext): ConfigContext['config'] {
  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile:
        readVariable('SHIFTLARK_GOOGLE_SERVICES_FILE') || undefined,
    },
    extra: readBackendSettings(),
  };
}
