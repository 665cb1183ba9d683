import { describe, expect, it, jest } from '@jest/globals';

type NativeCallback = (error: string | null, result?: unknown) => void;
type NativeReply = Parameters<NativeCallback> | 'pending';

/** Loads the adapter with the library's real JavaScript over a fake of its native module. */
function loadPlateReader(
  platform: string,
  replies: Record<string, NativeReply> = {},
) {
  const allReplies: Record<string, NativeReply> = {
    isSupported: [null, true],
    isEnabled: [null, true],
    getTag: [null, { id: '04A23B1C5D6E80' }],
    ...replies,
  };
  const callNames: string[] = [];
  let pendingCallback: NativeCallback | undefined;
  const nativeModule = new Proxy(
    {},
    {
      get:
        (_, name: string) =>
        (...parameters: NativeCallback[]) => {
          callNames.push(name);
          if (name === 'cancelTechnologyRequest')
            pendingCallback?.(
              platform === 'ios' ? 'NFCError:200' : 'cancelled',
            );
          const reply = allReplies[name] ?? [null];
          if (reply === 'pending') pendingCallback = parameters.at(-1);
          else parameters.at(-1)?.(...reply);
        },
    },
  );
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    NativeModules: { NfcManager: nativeModule },
    TurboModuleRegistry: { get: () => nativeModule },
  }));
  const { plateReader } =
    jest.requireActual<typeof import('./plate-reader')>('./plate-reader');
  const controller = new AbortController();
  return {
    callNames,
    controller,
    readPlateId: () => plateReader.readPlateId(controller.signal),
  };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('returns the tag id and closes the session', async () => {
    const { readPlateId, callNames } = loadPlateReader(platform, {
      hasTagEventRegistration: [null, true],
    });
    expect(await readPlateId()).toBe('04A23B1C5D6E80');
    expect(callNames).toContain('cancelTechnologyRequest');
  });

  it('resolves with null when the scan is aborted', async () => {
    const { readPlateId, controller, callNames } = loadPlateReader(platform, {
      hasTagEventRegistration: [null, true],
      requestTechnology: 'pending',
    });
    const plateId = readPlateId();
    await new Promise((resolve) => setTimeout(resolve, 0));
    expect(callNames).toContain('requestTechnology');
    controller.abort();
    expect(await plateId).toBeNull();
  });
});

it('resolves with null when the user cancels the iOS sheet', async () => {
  expect(
    await loadPlateReader('ios', {
      requestTechnology: ['NFCError:200'],
    }).readPlateId(),
  ).toBeNull();
});

it('starts an Android scan only after the previous session is unregistered', async () => {
  jest.useFakeTimers();
  const { readPlateId, callNames } = loadPlateReader('android');
  await readPlateId();
  await Promise.all([readPlateId(), jest.runAllTimersAsync()]);
  jest.useRealTimers();
  expect(callNames.filter((name) => name.endsWith('TagEvent'))).toEqual([
    'registerTagEvent',
    'unregisterTagEvent',
    'registerTagEvent',
    'unregisterTagEvent',
  ]);
});

it.each<[string, Record<string, NativeReply>, string]>([
  ['android', { isSupported: [null, false] }, 'nfc_unsupported'],
  ['android', { isEnabled: [null, false] }, 'nfc_disabled'],
  ['android', { start: ['fail to get current activity'] }, 'plate_read_failed'],
  ['ios', { requestTechnology: ['NFCError:1'] }, 'nfc_unsupported'],
  ['ios', { requestTechnology: ['NFCError:6'] }, 'nfc_disabled'],
  ['ios', { requestTechnology: ['NFCError:201'] }, 'plate_not_found'],
  ['ios', { requestTechnology: ['NFCError:203'] }, 'plate_read_failed'],
  ['ios', { getTag: ['NFCError:100'] }, 'plate_read_failed'],
  ['ios', { getTag: [null, null] }, 'plate_read_failed'],
])('on %s maps %j to %s', async (platform, replies, code) => {
  await expect(
    loadPlateReader(platform, replies).readPlateId(),
  ).rejects.toMatchObject({ code });
});
