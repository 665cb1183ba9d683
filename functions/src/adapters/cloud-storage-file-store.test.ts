import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createCloudStorageFileStore } from './cloud-storage-file-store';

const CONTENT = '123456789';
const CONTENT_CRC32C = Buffer.from('e3069283', 'hex').toString('base64');
const PATH = 'orgs/harbour/files/file-1';

let requests;
let responseStatus;
const stub = createServer(async (request, response) => {
  requests.push({
    method: request.method,
    url: decodeURIComponent(request.url),
    body: await text(request),
  });
  if (responseStatus === null) return;
  response
    .writeHead(responseStatus, { 'Content-Type': 'application/json' })
    .end(JSON.stringify({ crc32c: CONTENT_CRC32C }));
}).listen(0, '127.0.0.1');
await once(stub, 'listening');

// With a custom endpoint the client requests no access token.
vi.stubEnv('STORAGE_EMULATOR_HOST', `http://127.0.0.1:${stub.address().port}`);
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const credential = cert({
  projectId: 'demo-storage',
  clientEmail: 'signer@demo-storage.example',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});
const bucket = getStorage(initializeApp({ credential }, 'storage-stub')).bucket(
  'files',
);
const fileStore = createCloudStorageFileStore(bucket);

beforeEach(() => {
  requests = [];
  responseStatus = 200;
});
afterAll(() => {
  vi.unstubAllEnvs();
  stub.close().closeAllConnections();
});

test('writeFile sends the bytes and their metadata in one request', async () => {
  await fileStore.writeFile(
    PATH,
    new TextEncoder().encode(CONTENT),
    'application/pdf',
  );
  expect(requests).toMatchObject([
    { method: 'POST', url: expect.stringContaining(`name=${PATH}`) },
  ]);
  expect(requests[0].body).toContain(CONTENT);
  expect(requests[0].body).toContain('application/pdf');
  expect(requests[0].body).toContain('private, no-store');
});

test('writeFile rejects if the stored checksum differs', async () => {
  await expect(
    fileStore.writeFile(PATH, Buffer.from('other'), 'image/png'),
  ).rejects.toMatchObject({ code: 'storage_unavailable' });
});

test('deleteFile accepts a missing file and rejects a refusal', async () => {
  responseStatus = 404;
  await fileStore.deleteFile(PATH);
  expect(requests).toMatchObject([
    { method: 'DELETE', url: expect.stringContaining(`/b/files/o/${PATH}`) },
  ]);
  responseStatus = 403;
  await expect(fileStore.deleteFile(PATH)).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
});

test('a request that gets no response rejects after timeoutMs', async () => {
  responseStatus = null;
  await expect(
    createCloudStorageFileStore(bucket, 300).writeFile(
      PATH,
      Buffer.from(CONTENT),
      'image/png',
    ),
  ).rejects.toMatchObject({ code: 'storage_unavailable' });
});

test('createReadUrl returns a V4 signed URL that lasts until expiresAt', async () => {
  const url = new URL(
    await fileStore.createReadUrl(
      PATH,
      new Date(Date.now() + 300_000).toISOString(),
    ),
  );
  expect(url.pathname).toBe(`/files/${PATH}`);
  expect(url.searchParams.get('X-Goog-Algorithm')).toBe('GOOG4-RSA-SHA256');
  expect(Number(url.searchParams.get('X-Goog-Expires'))).toBeCloseTo(300, -1);
});
