import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/dist');

/** Prints a failure of `main` as one message, without a stack trace. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

export function runProgram(
  command: string,
  commandArguments: string[],
  cwd = ROOT_DIRECTORY,
): void {
  const { error, status } = spawnSync(command, commandArguments, {
    cwd,
    stdio: 'inherit',
  });
  if (error)
    throw new Error(
      `"${command}" could not be started; check that it is on PATH (${error.message})`,
    );
  if (status !== 0)
    throw new Error(
      `"${command} ${commandArguments.join(' ')}" exited with code ${status}`,
    );
}

/** Loads the project's settings file into the environment and returns its path. */
export function loadProjectSettings(
  projectId: string,
  settingsPath = path.join(ROOT_DIRECTORY, `functions/.env.${projectId}`),
): string {
  if (!/^[a-z][a-z\d-]+$/.test(projectId))
    throw new Error('--project must be a Firebase project id');
  if (!existsSync(settingsPath))
    throw new Error(
      `${settingsPath} does not exist. Create it from functions/.env.example.`,
    );
  process.loadEnvFile(settingsPath);
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });
  return settingsPath;
}
