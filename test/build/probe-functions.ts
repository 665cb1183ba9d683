// Runs in a copy of functions/dist outside the repository.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';

const functions = createRequire(__filename)('./index.js');

async function main() {
  assert.deepEqual(Object.keys(functions).sort(), [
    'api',
    'console',
    'deliverPush',
    'runDueTasks',
    'sendManagerCode',
    'verifyManagerCode',
  ]);

  // Like Cloud Functions, this removes the function's name from the path.
  const server = createServer((request, response) => {
    const [, name, functionPath] = /^\/(\w+)(.*)/.exec(request.url);
    request.url = functionPath || '/';
    functions[name](request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  const apiResponse = await fetch(`${origin}/api/v1/orgs/probe/session`);
  assert.equal((await apiResponse.json()).code, 'unauthenticated');

  const indexHtml = await (await fetch(`${origin}/console`)).text();
  assert.ok(
    indexHtml.includes(process.env.WEB_API_KEY),
    'index.html must contain WEB_API_KEY',
  );
  const [, basePath, scriptPath] =
    /<base href="(.+?)".*<script [^>]*src="(.+?)"/s.exec(indexHtml);
  assert.equal(
    (await fetch(new URL(scriptPath, origin + basePath))).status,
    200,
  );

  server.close().closeAllConnections();
}

main();
