import { rm } from 'node:fs/promises';
import { isPortAvailable } from './prerequisites';
import { runScript, UsageError } from './processes';
import { createDevProfile } from './profile';

runScript(async () => {
  const { directory, ports } = createDevProfile();
  if (!(await isPortAvailable(ports.firestore))) {
    throw new UsageError(
      '"npm run dev" is running. Stop it with Ctrl-C, then run this again.',
    );
  }
  await rm(directory, { recursive: true, force: true });
  console.log('Local data cleared. The next "npm run dev" seeds it again.');
});
