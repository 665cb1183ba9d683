import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runDueTasks } from '@shiftlark/functions/scheduler/run-due-tasks';
import { taskDefinitions } from '@shiftlark/functions/task-definitions';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createDevDependencies } from '../functions/dependencies';
import { CONSOLE_PATH } from '../gateway-contract';
import { seedDatabase } from '../seed';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins';
import { startGateway } from '../server/gateway';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import {
  registerCleanup,
  runScript,
  startService,
  waitForStatus,
} from './processes';
import {
  applyProfileEnvironment,
  createDevProfile,
  getServiceUrl,
  ROOT_DIRECTORY,
  type Profile,
} from './profile';
import { rm } from 'node:fs/promises';

const SCHEDULER_INTERVAL_MS = 30_000;

async function startMetro(
  profile: Profile,
  isLanEnabled: boolean,
): Promise<void> {
  const logPath = path.join(profile.directory, 'metro.log');
  const metroUrl = getServiceUrl(profile, 'metro');
  startService(
    'expo',
    [
      'start',
      '--dev-client',
      '--port',
      String(profile.ports.metro),
      isLanEnabled ? '--lan' : '--localhost',
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      logPath,
    },
  );
  await waitForStatus(metroUrl, 200, logPath);
  // Building the bundle now keeps the first page load short.
  const bundlePath = /<script src="([^"]+)"/.exec(
    await (await fetch(metroUrl)).text(),
  )?.[1];
  await waitForStatus(`${metroUrl}${bundlePath}`, 200, logPath);
}

function printSummary({ gatewayUrl }: Profile): void {
  console.log(
    `\nShiftlark is ready.\n\n  App      ${gatewayUrl}\n  Console  ${gatewayUrl}${CONSOLE_PATH}\n`,
  );
  console.log(
    `Test logins (password ${TEST_PASSWORD}; two-step codes appear in the preview's panel):\n`,
  );
  for (const { orgCode, email, description } of TEST_LOGINS) {
    console.log(`  ${orgCode.padEnd(12)}${email.padEnd(38)}${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

runScript(async () => {
  const { host } = parseArgs({ options: { host: { type: 'string' } } }).values;
  const profile = createDevProfile(host);
  await checkPrerequisites(profile);
  applyProfileEnvironment(profile);

  const exportDirectory = path.join(profile.directory, 'data');
  const hasStoredData = existsSync(exportDirectory);
  let isSeeded = hasStoredData;
  // Registered first, so it runs after the emulators' export: an interrupted seed is discarded.
  registerCleanup(
    () => isSeeded || rm(exportDirectory, { recursive: true, force: true }),
  );

  console.log('Starting the emulators and building the preview…');
  await startEmulators(profile, {
    hasFunctions: true,
    isWatching: true,
    extraArguments: [
      '--export-on-exit',
      exportDirectory,
      ...(hasStoredData ? ['--import', exportDirectory] : []),
    ],
  });

  const server = createServer();
  const vite = await import('vite');
  const consoleServer = await vite.createServer({
    configFile: path.join(ROOT_DIRECTORY, 'dev/console/vite.config.mts'),
    server: { middlewareMode: true, hmr: { server } },
    logLevel: 'error',
  });
  await startGateway(profile, {
    server,
    logins: TEST_LOGINS,
    consoleHandler: (request, response, next) => {
      request.url = request.originalUrl;
      consoleServer.middlewares(request, response, next);
    },
    previewHandler: createProxyMiddleware({
      target: getServiceUrl(profile, 'metro'),
      ws: true,
      pathFilter: (pathname) => !pathname.startsWith(CONSOLE_PATH),
    }),
  });

  const dependencies = createDevDependencies(profile);
  await Promise.all([
    startMetro(profile, host !== undefined),
    isSeeded ||
      seedDatabase(dependencies, { password: TEST_PASSWORD }).then(
        () => (isSeeded = true),
      ),
  ]);
  registerCleanup(() => console.log('\nSaving data and stopping…'));
  printSummary(profile);

  // The Functions emulator does not fire scheduled functions.
  for (;;) {
    await runDueTasks(dependencies, taskDefinitions).catch(console.error);
    await sleep(SCHEDULER_INTERVAL_MS);
  }
});
