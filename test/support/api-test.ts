import { afterAll, beforeEach, expect } from 'vitest';
import { startTestServer } from './test-server';

/** One server per test file. Its clock is reset to Monday 2027-01-11T09:00Z before each test. */
export const server = await startTestServer();

beforeEach(() => server.setCurrentTime());
afterAll(() => server.stop());

export async function expectApiError(promise, code, details = {}) {
  await expect(promise).rejects.toMatchObject({ code, details });
}
