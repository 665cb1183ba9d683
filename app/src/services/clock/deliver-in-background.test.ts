import {
  INITIAL_CLOCK_STATUS,
  type ClockEventPayload,
} from '@shiftlark/domain/clock';
import { expect, it, vi } from 'vitest';
import type { AppDependencies } from '@/adapters/types';
import { deliverQueueInBackground } from './deliver-in-background';
import { getClockQueue } from './get-clock-queue';

const sendClockEvents = vi.hoisted(() => vi.fn());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => {} },
}));
vi.mock('../auth/stored-session', () => ({
  loadHeadlessSession: async () => ({
    session: { user: { id: 'user' } },
    api: { sendClockEvents },
  }),
}));

it('cancels the notification and the task only after the queue is sent', async () => {
  const cancelDelivery = vi.fn();
  const dependencies = {
    adapters: { backgroundDelivery: { cancelDelivery } },
  } as unknown as AppDependencies;
  const queue = getClockQueue('user');
  await queue.enqueueEvent(() => ({ id: 'event' }) as ClockEventPayload);

  sendClockEvents.mockRejectedValueOnce(new Error('offline'));
  await expect(deliverQueueInBackground(dependencies)).rejects.toThrow(
    'offline',
  );
  expect(cancelDelivery).not.toHaveBeenCalled();

  sendClockEvents.mockResolvedValueOnce({
    results: [{ id: 'event', syncState: 'sent' }],
    status: INITIAL_CLOCK_STATUS,
  });
  await deliverQueueInBackground(dependencies);
  expect(queue.getState()?.queuedEvents).toEqual([]);
  expect(cancelDelivery).toHaveBeenCalledOnce();
});
