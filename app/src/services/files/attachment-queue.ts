import { ApiError, type ApiClient } from '@shiftlark/api';
import { Mutex } from 'async-mutex';
import type { PickedFile } from '@/adapters/documents/types';
import { createStore } from '../common/store';
import type { PreparedFile } from './prepare-file';
import { TRANSFER_TIMEOUT_MS } from './read-file';

export interface Attachment {
  /** The upload id. */
  id: string;
  name: string | null;
  status: 'preparing' | 'uploading' | 'uploaded' | 'failed';
  uploadedFraction: number;
  file: PreparedFile | null;
  abortController: AbortController;
}

interface AttachmentState {
  items: Attachment[];
  /** Why the last file was refused or failed to upload. */
  error: unknown;
}

interface AttachmentQueueOptions {
  api: Pick<ApiClient, 'uploadFile'>;
  maxCount: number;
  prepareFile: (pickedFile: PickedFile) => Promise<PreparedFile>;
  createId: () => string;
}

/** Prepares and uploads a form's files while the user fills in the other fields. */
export function createAttachmentQueue({
  api,
  maxCount,
  prepareFile,
  createId,
}: AttachmentQueueOptions) {
  const store = createStore<AttachmentState>({ items: [], error: null });
  // A decoded 12-megapixel photo takes 48 MB, so only one is prepared at a time.
  const preparationMutex = new Mutex();
  const tasksById = new Map<string, Promise<void>>();

  const getItems = () => store.getState().items;
  const findItem = (id: string) => getItems().find((item) => item.id === id);

  function updateItem(
    id: string,
    changes: Partial<Attachment>,
    error = store.getState().error,
  ): void {
    if (findItem(id))
      store.setState({
        error,
        items: getItems().map((item) =>
          item.id === id ? { ...item, ...changes } : item,
        ),
      });
  }

  function removeItem(id: string, error: unknown = null): void {
    const item = findItem(id);
    if (!item) return;
    store.setState({
      error,
      items: getItems().filter((candidate) => candidate !== item),
    });
    item.abortController.abort();
  }

  async function uploadItem(id: string): Promise<void> {
    const item = findItem(id);
    if (!item?.file) return;
    updateItem(id, { status: 'uploading', uploadedFraction: 0 });
    try {
      await api.uploadFile(
        { uploadId: id },
        {
          bytes: item.file.bytes,
          signal: item.abortController.signal,
          timeout: TRANSFER_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) =>
            updateItem(id, { uploadedFraction: progress }),
        },
      );
      updateItem(id, { status: 'uploaded' });
    } catch (error) {
      updateItem(id, { status: 'failed' }, error);
    }
  }

  function addFile(pickedFile: PickedFile): void {
    const id = createId();
    const item = {
      id,
      name: pickedFile.name ?? null,
      uploadedFraction: 0,
      file: null,
      abortController: new AbortController(),
    };
    store.setState({
      error: null,
      items: [...getItems(), { ...item, status: 'preparing' }],
    });
    const task = preparationMutex
      .runExclusive(() => prepareFile(pickedFile))
      .then(
        (file) => {
          updateItem(id, { file });
          return uploadItem(id);
        },
        (error: unknown) => removeItem(id, error),
      );
    tasksById.set(id, task);
  }

  function reportError(error: unknown): void {
    store.setState({ items: getItems(), error });
  }

  function addFiles(pickedFiles: PickedFile[]): void {
    const freeCount = maxCount - getItems().length;
    pickedFiles.slice(0, freeCount).forEach(addFile);
    if (pickedFiles.length > freeCount) {
      reportError(
        new ApiError(
          'too_many_files',
          `pickedFiles exceeds maxCount ${maxCount}`,
          { maxCount },
        ),
      );
    }
  }

  function retryUploads(): void {
    reportError(null);
    for (const { id, status } of getItems())
      if (status === 'failed') tasksById.set(id, uploadItem(id));
  }

  /** Retries failed uploads, waits for all, and returns their ids. It rejects if any file is refused or fails. */
  async function completeUploads(): Promise<string[]> {
    retryUploads();
    while (
      getItems().some(
        ({ status }) => status === 'preparing' || status === 'uploading',
      )
    )
      await Promise.all(tasksById.values());
    const { items, error } = store.getState();
    if (error instanceof Error) throw error;
    if (items.some(({ status }) => status === 'failed'))
      throw new ApiError(
        'network_unreachable',
        'An attachment has status failed',
      );
    return items.map(({ id }) => id);
  }

  return {
    store,
    maxCount,
    addFiles,
    removeItem,
    reportError,
    retryUploads,
    completeUploads,
  };
}
