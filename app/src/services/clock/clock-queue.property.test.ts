import { createApiClient } from '@shiftlark/api';
import {
  MAX_RECENT_EVENT_COUNT,
  NO_EVIDENCE,
  type ClockEvent,
  type ClockEventPayload,
} from '@shiftlark/domain/clock';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClockQueueRegistry } from './clock-queue';

const USER_IDS = ['first', 'second'];
const FAULTS = [
  'lost_request',
  'lost_response',
  'server_error',
  'partial_commit',
  'access_denied',
  'expired_token',
  'read_failure',
  'write_failure',
] as const;
const ACTIONS = [
  'restart_app',
  'change_user',
  'flush',
  'fetch_status',
] as const;
const INSTANT = '2027-01-11T09:00:00.000Z';

type Fault = (typeof FAULTS)[number];

const stepArbitrary = fc.record({
  command: fc.oneof(
    fc.constant('record_event' as const),
    fc.constantFrom(...FAULTS),
    fc.constantFrom(...ACTIONS),
  ),
  /** Selects the suspended I/O operations that proceed before the next command. */
  resumeIndexes: fc.array(fc.nat(5), { maxLength: 6 }),
});

const injectedFaults = new Set<Fault>();

/** Simulates the disk, the network and the server around the real queue and the real API client. */
function createSimulation() {
  const disk = new Map<string, string>();
  const armedFaults = new Set<Fault>();
  const suspendedOperations: (() => void)[] = [];
  const serverEvents: (ClockEvent & { tokenUserId: string })[] = [];
  const confirmedEvents: ClockEventPayload[] = [];
  let tokenVersion = 0;
  let tapCount = 0;
  let userId = 'first';
  let processId = 0;

  const suspendOperation = () =>
    new Promise<void>((resolve) => suspendedOperations.push(resolve));
  const consumeFault = (fault: Fault) =>
    armedFaults.delete(fault) && injectedFaults.add(fault);

  function startProcess() {
    const ownProcessId = ++processId;
    async function accessDisk<Result>(fault: Fault, operation: () => Result) {
      await suspendOperation();
      if (ownProcessId !== processId || consumeFault(fault))
        throw new Error(fault);
      const result = operation();
      // The process can end after a write and before its acknowledgement.
      await suspendOperation();
      if (ownProcessId !== processId) throw new Error('The process has ended');
      return result;
    }
    return createClockQueueRegistry({
      getItem: (key) => accessDisk('read_failure', () => disk.get(key) ?? null),
      setItem: (key, value) =>
        accessDisk('write_failure', () => void disk.set(key, value)),
    });
  }
  let getQueue = startProcess();

  function getStatus(tokenUserId: string) {
    const events = serverEvents.filter(
      (event) => event.tokenUserId === tokenUserId,
    );
    return {
      revision: events.length,
      workPeriod: null,
      recentEvents: events.slice(-MAX_RECENT_EVENT_COUNT),
    };
  }

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const createResponse = (status: number, data: object) => ({
      status,
      data,
      config,
      headers: {},
      statusText: '',
    });
    const createError = (status: number, code: string) =>
      new AxiosError(
        code,
        undefined,
        config,
        {},
        createResponse(status, { code }),
      );
    await suspendOperation();
    if (consumeFault('lost_request')) throw new AxiosError('Network Error');
    if (consumeFault('expired_token')) tokenVersion++;
    const [, tokenUserId = '', version] = String(
      config.headers.Authorization,
    ).split(/[ :]/);
    if (Number(version) !== tokenVersion)
      throw createError(401, 'unauthenticated');
    if (consumeFault('access_denied'))
      throw createError(403, 'org_access_denied');
    if (consumeFault('server_error')) throw createError(503, 'internal');

    const results = [];
    for (const event of JSON.parse(config.data).events as ClockEventPayload[]) {
      const syncState =
        Number(event.id) % 5 === 0 ? ('rejected' as const) : ('sent' as const);
      const result = {
        id: event.id,
        syncState,
        rejectReason: null,
        rejectDetails: null,
        receivedAt: INSTANT,
      };
      if (!serverEvents.some(({ id }) => id === event.id))
        serverEvents.push({ ...event, ...result, tokenUserId });
      if (consumeFault('partial_commit')) throw createError(500, 'internal');
      results.push(result);
    }
    const status = getStatus(tokenUserId);
    await suspendOperation();
    if (consumeFault('lost_response')) throw new AxiosError('Network Error');
    return createResponse(200, { results, status });
  };

  function createSender(senderId: string) {
    let cachedVersion = tokenVersion;
    async function getIdToken(forceRefresh: boolean) {
      if (forceRefresh) cachedVersion = tokenVersion;
      return `${senderId}:${cachedVersion}`;
    }
    return {
      userId: senderId,
      api: createApiClient({ orgId: 'org', functionsUrl: '', getIdToken }),
    };
  }
  let sender = createSender(userId);

  const commands = {
    async record_event() {
      const id = String(++tapCount);
      const event: ClockEventPayload = {
        ...NO_EVIDENCE,
        formatVersion: 1,
        id,
        userId,
        siteId: 'site',
        type: 'in',
        at: INSTANT,
        settingsUpdatedAt: null,
      };
      const queue = getQueue(userId);
      await queue.enqueueEvent(() => event);
      confirmedEvents.push(event);
      // `sender` may belong to another user by now.
      await queue.flushEvents(sender);
    },
    async restart_app() {
      getQueue = startProcess();
    },
    change_user() {
      const queue = getQueue(userId);
      userId = userId === 'first' ? 'second' : 'first';
      sender = createSender(userId);
      return queue.clearCache();
    },
    flush: () => getQueue(userId).flushEvents(sender),
    async fetch_status() {
      const [queue, status] = [getQueue(userId), getStatus(userId)];
      await suspendOperation();
      await queue.applyStatus(status);
    },
  };

  /** Returns false if no operation is suspended. */
  async function resumeOperation(index: number) {
    await new Promise((resolve) => setImmediate(resolve));
    const [resume] = suspendedOperations.splice(
      index % suspendedOperations.length,
      1,
    );
    resume?.();
    return resume !== undefined;
  }

  async function resumeAllOperations() {
    while (await resumeOperation(0));
  }

  return {
    serverEvents,
    confirmedEvents,
    getEventsOnDisk: () =>
      [...disk.values()].flatMap(
        (text) => JSON.parse(text).queuedEvents as ClockEventPayload[],
      ),
    async runStep(
      command: Fault | keyof typeof commands,
      resumeIndexes: number[],
    ) {
      if (command in commands)
        void Promise.allSettled([commands[command as keyof typeof commands]()]);
      else armedFaults.add(command as Fault);
      for (const index of resumeIndexes) await resumeOperation(index);
    },
    async flushWithoutFaults() {
      armedFaults.clear();
      await resumeAllOperations();
      await Promise.all([
        ...USER_IDS.map((id) => getQueue(id).flushEvents(createSender(id))),
        resumeAllOperations(),
      ]);
    },
  };
}

function getIds(events: { id: string }[]) {
  return events.map(({ id }) => Number(id));
}

it('never loses, duplicates, reorders or misattributes a confirmed event in 1,000 schedules', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }),
    async (steps) => {
      const {
        serverEvents,
        confirmedEvents,
        getEventsOnDisk,
        runStep,
        flushWithoutFaults,
      } = createSimulation();
      for (const { command, resumeIndexes } of steps) {
        await runStep(command, resumeIndexes);
        const idsOnDisk = getIds(getEventsOnDisk());
        const durableIds = new Set([...idsOnDisk, ...getIds(serverEvents)]);
        expect(
          getIds(confirmedEvents).filter((id) => !durableIds.has(id)),
        ).toHaveLength(0);
        expect(new Set(idsOnDisk).size).toBe(idsOnDisk.length);
      }
      await flushWithoutFaults();

      expect(getEventsOnDisk()).toEqual([]);
      expect(getIds(serverEvents)).toEqual(
        expect.arrayContaining(getIds(confirmedEvents)),
      );
      expect(
        serverEvents.filter(
          ({ userId, tokenUserId }) => userId !== tokenUserId,
        ),
      ).toEqual([]);
      for (const userId of USER_IDS) {
        const receivedIds = getIds(
          serverEvents.filter((event) => event.userId === userId),
        );
        expect(receivedIds).toEqual(
          [...receivedIds].sort((first, second) => first - second),
        );
      }
    },
  );

  await fc.assert(property, { numRuns: 1000, seed: 20270111 });
  expect(injectedFaults).toEqual(new Set(FAULTS));
});
