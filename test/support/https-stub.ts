import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import forge from 'node-forge';

export const STUB_HOST = '127.0.0.1';

function createSelfSignedCertificate() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    privateKeyEncoding: { type: 'pkcs1', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: STUB_HOST }];
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: 7, ip: STUB_HOST }] },
  ]);
  certificate.sign(
    forge.pki.privateKeyFromPem(privateKey),
    forge.md.sha256.create(),
  );
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

/** Starts a loopback HTTP/2 and HTTP/1.1 server that records JSON requests and returns the last `setResponse`. */
export async function startHttpsStub() {
  const credentials = createSelfSignedCertificate();
  const requests = [];
  const sockets = new Set();
  let nextResponse = { status: 200 };
  const server = createSecureServer(
    { ...credentials, allowHTTP1: true },
    async (request, response) => {
      requests.push({
        path: request.url,
        headers: request.headers,
        body: await json(request),
      });
      response.writeHead(nextResponse.status, {
        'content-type': 'application/json',
      });
      response.end(JSON.stringify(nextResponse.body));
    },
  );
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, STUB_HOST), 'listening');
  return {
    port: server.address().port,
    certificate: credentials.cert,
    requests,
    setResponse: (status, body) => void (nextResponse = { status, body }),
    stopServer() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
