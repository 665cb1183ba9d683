import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { UsageError } from './processes';
import { LOOPBACK_HOST, type Profile } from './profile';

export function isPortAvailable(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites({ ports }: Profile): Promise<void> {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new UsageError(
      'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".',
    );
  }
  // macOS ships a `java` launcher that fails without a runtime, so presence on PATH is not sufficient.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new UsageError(
      'Java is not on PATH. Install Java 17 or later (21 for Firebase CLI 15).',
    );
  }
  for (const [service, port] of Object.entries(ports)) {
    if (!(await isPortAvailable(port))) {
      throw new UsageError(
        `Port ${port} (${service}) is in use. Stop the process that "lsof -i :${port}" lists, then run this again.`,
      );
    }
  }
}
