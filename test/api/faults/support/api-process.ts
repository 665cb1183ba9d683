import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createApiClient } from '@shiftlark/api';

/** Starts the API in a child process on the database of `server`, whose mailer receives its emails. */
export async function startApiProcess(server, interruption) {
  const { databaseId } = server.dependencies.firestore;
  const child = fork(
    path.join(__dirname, 'api-process-entry.ts'),
    [JSON.stringify({ databaseId, interruption })],
    { execArgv: ['--import', 'tsx'] },
  );
  const exitPromise = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exitPromise]);
  const functionsUrl = message?.functionsUrl;
  if (!functionsUrl)
    throw new Error(
      `The API process exited with code ${child.exitCode} before it listened`,
    );

  child.on('message', ({ email, isKillRequest }) => {
    if (email) server.mailer.sentMessages.push(email);
    if (isKillRequest) child.kill('SIGKILL');
  });

  return {
    createClient: ({ orgId, idToken }) =>
      createApiClient({ functionsUrl, orgId, getIdToken: async () => idToken }),
    async killProcess() {
      child.kill('SIGKILL');
      await exitPromise;
    },
  };
}
