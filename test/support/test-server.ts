import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addMinutes } from '@shiftlark/domain/time';
import { createHttpApps } from '@shiftlark/functions/http-apps';
import { runDueTasks } from '@shiftlark/functions/scheduler/run-due-tasks';
import { taskDefinitions } from '@shiftlark/functions/task-definitions';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID } from '../../dev/gateway-contract';
import { LOOPBACK_HOST } from '../../dev/runner/profile';
import { createFileStoreFake } from './file-store-fake';
import { observeFirestore } from './firestore-observer';
import { createMailerFake } from './mailer-fake';
import { createPushFake } from './push-fake';
import { createTestOrg } from './test-org';

/** Returns an Express app that serves each HTTP function under its name. */
export function createFunctionsApp(dependencies) {
  const app = express();
  for (const [name, functionApp] of Object.entries(
    createHttpApps(() => dependencies),
  ))
    app.use(`/${name}`, functionApp);
  return app;
}

/**
 * Serves the functions in-process, with fakes, a fixed clock and a Firestore database
 * of its own, so that `runDueTasks` sees no other test file's tasks.
 */
export async function startTestServer({
  now = '2027-01-11T09:00:00.000Z',
  databaseId = `test-${randomUUID()}`,
} = {}) {
  const [serverApp, fixtureApp] = [0, 1].map(() =>
    initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID()),
  );
  const firestore = getFirestore(serverApp, databaseId);
  const countOperations = observeFirestore(firestore);
  const fakes = {
    mailer: createMailerFake(),
    pushSender: createPushFake(),
    fileStore: createFileStoreFake(),
  };
  let currentTime = now;
  const dependencies = {
    ...fakes,
    auth: getAuth(serverApp),
    firestore,
    config: {
      managerCodeSecret: randomUUID(),
      consoleUrl: 'https://console.example/',
    },
    getCurrentTime: () => new Date(currentTime).toISOString(),
  };
  // Queries that tests run themselves are neither counted nor checked for indexes.
  const fixtureDependencies = {
    ...dependencies,
    firestore: getFirestore(fixtureApp, databaseId),
  };

  const app = createFunctionsApp(dependencies);
  const httpServer = app.listen(0, LOOPBACK_HOST);
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');
  const functionsUrl = `http://${LOOPBACK_HOST}:${httpServer.address().port}`;

  return {
    ...fakes,
    app,
    dependencies,
    functionsUrl,
    countOperations,
    createOrg: (settings) =>
      createTestOrg(
        { dependencies: fixtureDependencies, functionsUrl },
        settings,
      ),
    getCurrentTime: dependencies.getCurrentTime,
    setCurrentTime: (instant = now) => void (currentTime = instant),
    advanceMinutes: (minuteCount) =>
      void (currentTime = addMinutes(currentTime, minuteCount)),
    runDueTasks: () => runDueTasks(dependencies, taskDefinitions),
    async stopServer() {
      httpServer.close().closeAllConnections();
      await Promise.all([serverApp, fixtureApp].map(deleteApp));
    },
  };
}
