import { ApiError } from '@shiftlark/api';
import { expect, test, vi } from 'vitest';
import { createAttachmentQueue } from './attachment-queue';

const networkError = new ApiError('network_unreachable', 'Injected failure');

function createFixture() {
  let idCount = 0;
  const uploadFile = vi.fn(async () => ({}));
  const prepareFile = vi.fn(async ({ uri }) => ({
    bytes: new ArrayBuffer(1),
    previewUri: uri,
  }));
  const queue = createAttachmentQueue({
    api: { uploadFile },
    maxCount: 2,
    prepareFile,
    createId: () => `id-${++idCount}`,
  });
  return { queue, uploadFile, prepareFile };
}

test('completeUploads waits for every upload and retries a failed one under the same id', async () => {
  const { queue, uploadFile } = createFixture();
  uploadFile.mockRejectedValueOnce(networkError);
  queue.addFiles([{ uri: 'a' }, { uri: 'b' }]);

  await expect(queue.completeUploads()).rejects.toBe(networkError);
  expect(await queue.completeUploads()).toEqual(['id-1', 'id-2']);
  expect(uploadFile.mock.calls.map(([{ uploadId }]) => uploadId)).toEqual([
    'id-1',
    'id-2',
    'id-1',
  ]);
});

test('a file that is refused during submission fails the submission', async () => {
  const { queue, prepareFile } = createFixture();
  prepareFile.mockRejectedValueOnce(
    new ApiError('file_empty', 'Injected failure'),
  );
  queue.addFiles([{ uri: 'a' }, { uri: 'b' }]);

  await expect(queue.completeUploads()).rejects.toMatchObject({
    code: 'file_empty',
  });
  expect(await queue.completeUploads()).toEqual(['id-2']);
});

test('files beyond maxCount are reported', () => {
  const { queue } = createFixture();
  queue.addFiles([{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }]);
  expect(queue.store.getState()).toMatchObject({
    items: [{}, {}],
    error: { code: 'too_many_files' },
  });
});

test('removing an item aborts its upload and reports no error', async () => {
  const { queue, uploadFile } = createFixture();
  uploadFile.mockImplementationOnce((_input, { signal, onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  });
  queue.addFiles([{ uri: 'a' }]);
  const completion = queue.completeUploads();
  await vi.waitFor(() =>
    expect(queue.store.getState().items[0].uploadedFraction).toBe(0.4),
  );

  queue.removeItem('id-1');
  expect(await completion).toEqual([]);
});
