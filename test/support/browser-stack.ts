import path from 'node:path';
import express from 'express';
import { runCommand } from '../../dev/runner/processes';
import { ROOT_DIRECTORY } from '../../dev/runner/profile';
import { startGateway } from '../../dev/server/gateway';
import { testProfile } from './profile';

export const previewDirectory = path.join(testProfile.directory, 'preview');
const consoleDirectory = path.join(testProfile.directory, 'console');

/** Builds the dev entries of the app and the console in production mode. */
export async function buildBrowserBundles(exportArguments = []) {
  await runCommand(
    'expo',
    [
      'export',
      '--platform',
      'web',
      '--output-dir',
      previewDirectory,
      ...exportArguments,
    ],
    { cwd: path.join(ROOT_DIRECTORY, 'dev') },
  );
  await runCommand('vite', [
    'build',
    '--config',
    'dev/console/vite.config.mts',
    '--outDir',
    consoleDirectory,
    '--emptyOutDir',
    '--logLevel',
    'error',
  ]);
}

export async function serveBrowserBundles(gatewayOptions = {}) {
  await startGateway(testProfile, {
    consoleHandler: express.static(consoleDirectory),
    previewHandler: express
      .Router()
      .use(express.static(previewDirectory, { index: false, maxAge: '1h' }))
      .use((_request, response) =>
        response.sendFile('index.html', { root: previewDirectory }),
      ),
    ...gatewayOptions,
  });
}

export async function startBrowserStack() {
  await buildBrowserBundles(['--no-minify']);
  await serveBrowserBundles();
}
