import { afterAll, beforeEach, expect } from 'vitest';
import { startTestServer } from './test-server';

/** The current test file's server. Its clock is reset to Monday 2027-01-11T09:00Z before each test. */
export let server;

export async function setUpFileServer() {
  server = await startTestServer();
  beforeEach(() => server.setCurrentTime());
  afterAll(() => server.stopServer());
}

export async function expectApiError(promise, code, details = {}) {
  await expect(promise).rejects.toMatchObject({ code, details });
}
