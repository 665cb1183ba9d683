// Usage: npm test [-- <suite> [arguments for its test runner]]
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { startEmulators } from '../dev/runner/emulators';
import { checkPrerequisites } from '../dev/runner/prerequisites';
import { runCommand, runScript, UsageError } from '../dev/runner/processes';
import { startBrowserStack } from './support/browser-stack';
import { getChromiumLaunchOptions } from './support/chromium';
import { listMissingIndexes } from './support/index-coverage';
import { testProfile } from './support/profile';

async function runApiTests(runnerArguments) {
  const queryLogPath = path.join(testProfile.directory, 'queries.log');
  await writeFile(queryLogPath, '');
  await runCommand('vitest', ['run', '--project', 'api', ...runnerArguments], {
    env: { ...process.env, SHIFTLARK_QUERY_LOG: queryLogPath },
  });
  const missingIndexes = listMissingIndexes(queryLogPath);
  if (missingIndexes.length > 0) {
    throw new UsageError(
      `firestore.indexes.json lacks these indexes:\n${missingIndexes.join(',\n')}`,
    );
  }
}

async function runTimezoneTests() {
  for (const TZ of ['America/New_York', 'Asia/Dubai']) {
    await runCommand('vitest', ['run', '--no-isolate', 'packages/domain'], {
      env: { ...process.env, TZ },
    });
  }
}

async function runBrowserTests(project, runnerArguments) {
  await startBrowserStack();
  await runCommand('playwright', [
    'test',
    `--project=${project}`,
    ...runnerArguments,
  ]);
}

const SUITES = {
  unit: {
    runSuite: (runnerArguments) =>
      runCommand('vitest', ['run', '--project', 'unit', ...runnerArguments]),
  },
  timezones: { runSuite: runTimezoneTests },
  component: {
    runSuite: (runnerArguments) => runCommand('jest', runnerArguments),
  },
  api: { runSuite: runApiTests, usesEmulators: true },
  faults: {
    runSuite: (runnerArguments) =>
      runCommand('vitest', ['run', '--project', 'faults', ...runnerArguments]),
    usesEmulators: true,
  },
  e2e: {
    runSuite: (runnerArguments) => runBrowserTests('e2e', runnerArguments),
    usesEmulators: true,
    usesBrowser: true,
  },
  screenshots: {
    runSuite: () => runBrowserTests('screenshots', []),
    usesEmulators: true,
    usesBrowser: true,
  },
};

runScript(async () => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  if (suiteName && !SUITES[suiteName]) {
    throw new UsageError(
      `Unknown suite "${suiteName}". Expected one of: ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  const suites = (
    suiteName ? [suiteName] : ['unit', 'timezones', 'component', 'api', 'e2e']
  ).map((name) => SUITES[name]);
  const usesBrowser = suites.some((suite) => suite.usesBrowser);
  if (usesBrowser) getChromiumLaunchOptions();
  if (suites.some((suite) => suite.usesEmulators)) {
    await checkPrerequisites(testProfile);
    await rm(testProfile.directory, { recursive: true, force: true });
    // In a run this short, the Firestore emulator's optimising compiler costs more CPU time than it saves.
    process.env.JAVA_TOOL_OPTIONS ??=
      '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
    await startEmulators(testProfile, { hasFunctions: usesBrowser });
  }
  for (const suite of suites) await suite.runSuite(runnerArguments);
});
