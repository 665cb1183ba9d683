import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createFileRouter } from '../disk-file-store';
import {
  CONSOLE_PATH,
  FUNCTIONS_PATH,
  type TestLogin,
} from '../gateway-contract';
import { createPushRouter } from '../push-fake';
import { getFunctionsEmulatorUrl } from '../runner/emulators';
import { getServiceUrl, type Profile } from '../runner/profile';
import { startMailServer } from './mail';

interface GatewayOptions {
  previewHandler: RequestHandler;
  consoleHandler: RequestHandler;
  /** Defaults to a proxy to the Functions emulator. */
  functionsHandler?: RequestHandler;
  logins?: TestLogin[];
  server?: Server;
}

/** Serves the preview, the console, the emulators and the stand-ins from one origin, and starts the SMTP server. */
export async function startGateway(
  profile: Profile,
  {
    previewHandler,
    consoleHandler,
    functionsHandler = createProxyMiddleware({
      target: getFunctionsEmulatorUrl(profile),
    }),
    logins = [],
    server = createServer(),
  }: GatewayOptions,
): Promise<void> {
  const listMail = await startMailServer(profile);
  const app = express()
    .get('/dev-api/logins', (_request, response) => void response.json(logins))
    .get(
      '/dev-api/mail',
      async (_request, response) => void response.json(await listMail()),
    )
    .use('/dev-api/push', createPushRouter())
    .use('/dev-api/files', createFileRouter(profile))
    .use(FUNCTIONS_PATH, functionsHandler)
    .use(
      createProxyMiddleware({
        target: getServiceUrl(profile, 'auth'),
        pathFilter: [
          '/identitytoolkit.googleapis.com',
          '/securetoken.googleapis.com',
        ],
      }),
    )
    .use(
      createProxyMiddleware({
        target: getServiceUrl(profile, 'firestore'),
        pathFilter: '/v1/projects',
      }),
    )
    .use(CONSOLE_PATH, consoleHandler)
    .use(previewHandler);
  server
    .on('request', app)
    .listen(profile.ports.gateway, new URL(profile.gatewayUrl).hostname);
  await once(server, 'listening');
}
