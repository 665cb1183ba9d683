import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './profile';

/** An error whose message tells the developer what to do; it is printed without a stack trace. */
export class UsageError extends Error {}

const cleanupHandlers: (() => unknown)[] = [];
let shutdownPromise: Promise<never> | undefined;

/** Handlers run in reverse order of registration when the script ends or is interrupted. */
export function registerCleanup(handler: () => unknown): void {
  cleanupHandlers.unshift(handler);
}

export function shutDown(exitCode: number): Promise<never> {
  shutdownPromise ??= (async () => {
    for (const handler of cleanupHandlers)
      await Promise.allSettled([(async () => handler())()]);
    process.exit(exitCode);
  })();
  return shutdownPromise;
}

/** Runs `main`, then the cleanup handlers, which also run on a signal or an error. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void shutDown(130));
  main().then(
    () => shutDown(0),
    (error: unknown) => {
      if (!shutdownPromise)
        console.error(error instanceof UsageError ? error.message : error);
      return shutDown(1);
    },
  );
}

export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  registerCleanup(() => child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode !== 0) {
    throw new UsageError(
      `"${[command, ...commandArguments].join(' ')}" exited with code ${exitCode}`,
    );
  }
}

/**
 * Starts a long-running process with its output in `logPath`. It has its own process
 * group, so it receives exactly one SIGINT: a second would abort the emulators' data export.
 */
export function startService(
  command: string,
  commandArguments: string[],
  { cwd, logPath }: { cwd: string; logPath: string },
): void {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, commandArguments, {
    cwd,
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const exitPromise = once(child, 'exit').then(() => {
    if (shutdownPromise) return;
    console.error(`${command} stopped unexpectedly. Read ${logPath}.`);
    void shutDown(1);
  });
  registerCleanup(() => {
    child.kill('SIGINT');
    return exitPromise;
  });
}

export async function waitForStatus(
  url: string,
  expectedStatus: number,
  logPath: string,
): Promise<void> {
  const timeoutMs = 300_000;
  const signal = AbortSignal.timeout(timeoutMs);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => undefined);
    await response?.body?.cancel();
    if (response?.status === expectedStatus) return;
    await sleep(300);
  }
  throw new UsageError(
    `${url} did not return ${expectedStatus} within ${timeoutMs} ms. Read ${logPath}.`,
  );
}
