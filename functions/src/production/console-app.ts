import { readFileSync } from 'node:fs';
import path from 'node:path';
import express, { type Express } from 'express';

interface ConsoleAppOptions {
  /** The console's build output. */
  directory: string;
  consoleUrl: string;
  firebaseOptions: { projectId: string; apiKey: string };
}

const SECURITY_HEADERS = {
  // The xlsx reader decompresses large files in a blob: worker.
  'Content-Security-Policy':
    "script-src 'self'; worker-src blob:; base-uri 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'strict-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves the console's static files, with this deployment's settings in index.html. */
export function createConsoleApp({
  directory,
  consoleUrl,
  firebaseOptions,
}: ConsoleAppOptions): Express {
  const settings = encodeURIComponent(
    JSON.stringify({
      firebaseOptions,
      functionsUrl: new URL('..', consoleUrl).href,
    }),
  );
  // A function receives `/console` and `/console/` as the same path, so <base> replaces a redirect.
  const indexHtml = readFileSync(
    path.join(directory, 'index.html'),
    'utf8',
  ).replace(
    '<head>',
    `<head><base href="${new URL(consoleUrl).pathname}"><meta name="shiftlark-settings" content="${settings}">`,
  );
  return express()
    .disable('x-powered-by')
    .get(
      '/',
      (_request, response) =>
        void response
          .set({ ...SECURITY_HEADERS, 'Cache-Control': 'no-cache' })
          .send(indexHtml),
    )
    .use(
      '/assets',
      express.static(path.join(directory, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
    );
}
