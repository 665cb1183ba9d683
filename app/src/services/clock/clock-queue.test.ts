import {
  INITIAL_CLOCK_STATUS,
  NO_EVIDENCE,
  type ClockEventPayload,
  type ClockStatus,
} from '@shiftlark/domain/clock';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createClockQueueRegistry } from './clock-queue';
import { retryWithBackoff } from './retry-with-backoff';

const AT = '2027-01-11T09:00:00.000Z';
const KEY = 'clock.queue.user';
const workPeriod = {
  siteId: 'site',
  clockInAt: AT,
  breakStartedAt: null,
  breakMin: 0,
  expiresAt: '2027-01-12T01:00:00.000Z',
};

function createEvent(id: string): ClockEventPayload {
  return {
    ...NO_EVIDENCE,
    formatVersion: 1,
    id,
    userId: 'user',
    siteId: 'site',
    type: 'in',
    at: AT,
    settingsUpdatedAt: null,
  };
}

async function createQueue(
  eventCount: number,
  disk = new Map<string, string>(),
) {
  const queue = createClockQueueRegistry({
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  })('user');
  for (let index = 0; index < eventCount; index++)
    await queue.enqueueEvent(() => createEvent(String(index)));
  return queue;
}

function createSender(
  isAnswered: (id: string) => boolean = () => true,
  status: ClockStatus = INITIAL_CLOCK_STATUS,
) {
  const sendClockEvents = vi.fn(async ({ events }: { events: unknown[] }) => ({
    status,
    results: (events as ClockEventPayload[])
      .filter(({ id }) => isAnswered(id))
      .map(({ id }) => ({
        id,
        syncState: 'sent' as const,
        rejectReason: null,
        rejectDetails: null,
        receivedAt: AT,
      })),
  }));
  return { userId: 'user', api: { sendClockEvents } };
}

describe('clock queue', () => {
  it.each([
    [0, []],
    [250, [100, 100, 50]],
  ])('sends %i events in requests of %j', async (eventCount, expectedSizes) => {
    const sender = createSender();
    await (await createQueue(eventCount)).flushEvents(sender);
    expect(
      sender.api.sendClockEvents.mock.calls.map(
        ([{ events }]) => events.length,
      ),
    ).toEqual(expectedSizes);
  });

  it('keeps an event that the response does not answer', async () => {
    const queue = await createQueue(3);
    await expect(
      queue.flushEvents(createSender((id) => id !== '1')),
    ).rejects.toThrow('answered none');
    expect(queue.getState()?.queuedEvents).toEqual([createEvent('1')]);
  });

  it("follows a manager's edit and ignores an older status", async () => {
    const queue = await createQueue(1);
    await queue.applyStatus({ revision: 1, workPeriod, recentEvents: [] });
    await queue.applyStatus({
      revision: 3,
      workPeriod: null,
      recentEvents: [],
    });
    await queue.flushEvents(
      createSender(() => true, { revision: 2, workPeriod, recentEvents: [] }),
    );
    expect(queue.getState()).toMatchObject({
      revision: 3,
      serverWorkPeriod: null,
      queuedEvents: [],
    });
  });

  it('retains only the queued events after clearCache', async () => {
    const disk = new Map<string, string>();
    const queue = await createQueue(1, disk);
    await queue.applyStatus({ revision: 1, workPeriod, recentEvents: [] });
    await queue.clearCache();
    expect(await (await createQueue(0, disk)).loadData()).toMatchObject({
      queuedEvents: [createEvent('0')],
      serverWorkPeriod: null,
    });
  });

  it.each([
    '{"queuedEvents":[{"id',
    'null',
    '{"formatVersion":2,"events":[1]}',
  ])('copies the unreadable value %s before replacing it', async (text) => {
    const disk = new Map([[KEY, text]]);
    const queue = await createQueue(1, disk);
    expect(queue.getState()?.queuedEvents).toHaveLength(1);
    expect([...disk.values()]).toContain(text);
  });
});

describe('retryWithBackoff', () => {
  afterEach(() => vi.useRealTimers());

  it('has no attempt limit, and stops when it is cancelled', async () => {
    vi.useFakeTimers();
    const flush = vi.fn().mockRejectedValue(new Error('offline'));
    const cancelRetries = retryWithBackoff(flush);
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(flush.mock.calls.length).toBeGreaterThan(30);
    expect(flush.mock.calls.length).toBeLessThan(70);
    expect(vi.getTimerCount()).toBe(1);
    cancelRetries();
    expect(vi.getTimerCount()).toBe(0);
  });
});
