import path from 'node:path';
import type { Express } from 'express';
import { onRequest } from 'firebase-functions/https';
import { projectID } from 'firebase-functions/params';
import { createFunctions, FUNCTIONS_REGION } from './src/create-functions';
import { createConsoleApp } from './src/production/console-app';
import { createProductionDependencies } from './src/production/create-dependencies';
import {
  readApnsKey,
  readManagerCodeSecret,
  readPublicSettings,
  secrets,
} from './src/production/settings';

export const {
  api,
  sendManagerCode,
  verifyManagerCode,
  deliverPush,
  runDueTasks,
} = createFunctions(
  () =>
    createProductionDependencies({
      managerCodeSecret: readManagerCodeSecret(),
      apnsKey: readApnsKey(),
      getCurrentTime: () => new Date().toISOString(),
    }),
  { secrets },
);

let consoleApp: Express | undefined;

const serveConsole = onRequest(
  { region: FUNCTIONS_REGION },
  (request, response) => {
    const { consoleUrl, webApiKey } = readPublicSettings();
    consoleApp ??= createConsoleApp({
      directory: path.join(__dirname, 'console'),
      consoleUrl,
      firebaseOptions: { projectId: projectID.value(), apiKey: webApiKey },
    });
    consoleApp(request, response);
  },
);

export { serveConsole as console };
