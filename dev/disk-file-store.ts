import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '@shiftlark/functions/adapters/file-store';
import { Router } from 'express';
import type { Profile } from './runner/profile';

function computeSignature(filePath: string, expiresAt: string): string {
  return createHmac('sha256', 'local-file-url-secret')
    .update(`${filePath}\n${expiresAt}`)
    .digest('hex');
}

function getDiskPath({ directory }: Profile, filePath: string): string {
  return path.join(directory, 'files', filePath);
}

/** Stands in for Cloud Storage, with signed read URLs that expire. */
export function createDiskFileStore(profile: Profile): FileStore {
  return {
    async writeFile(filePath, bytes, contentType) {
      const diskPath = getDiskPath(profile, filePath);
      await mkdir(diskPath, { recursive: true });
      await writeFile(path.join(diskPath, 'content'), bytes);
      await writeFile(path.join(diskPath, 'content-type'), contentType);
    },
    deleteFile: (filePath) =>
      rm(getDiskPath(profile, filePath), { recursive: true, force: true }),
    createReadUrl(filePath, expiresAt) {
      const query = new URLSearchParams({
        filePath,
        expiresAt,
        signature: computeSignature(filePath, expiresAt),
      });
      return Promise.resolve(
        `${profile.gatewayUrl}/dev-api/files?${query.toString()}`,
      );
    },
  };
}

/** Mounted at `/dev-api/files`. */
export function createFileRouter(profile: Profile): Router {
  return Router().get('/', async (request, response) => {
    const {
      filePath = '',
      expiresAt = '',
      signature,
    } = request.query as Record<string, string>;
    if (
      signature !== computeSignature(filePath, expiresAt) ||
      Date.parse(expiresAt) <= Date.now()
    ) {
      response.sendStatus(403);
      return;
    }
    const diskPath = getDiskPath(profile, filePath);
    if (!existsSync(diskPath)) {
      response.sendStatus(404);
      return;
    }
    response
      .set('Cache-Control', 'private, no-store')
      .type(await readFile(path.join(diskPath, 'content-type'), 'utf8'))
      .send(await readFile(path.join(diskPath, 'content')));
  });
}
